// Package a2stest provides a fake game server on the loopback interface, for tests and the dev server.
package a2stest

import (
	"context"
	"net"

	"homespawn/internal/catalog/a2s"
)

// StartServer listens on a free UDP port until ctx ends, and returns its address.
// It answers each request with the packets that buildReplies returns.
func StartServer(ctx context.Context, buildReplies func(request string) []string) (address string, err error) {
	connection, err := net.ListenPacket("udp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	context.AfterFunc(ctx, func() { _ = connection.Close() })
	go func() {
		buffer := make([]byte, 1400)
		for {
			byteCount, clientAddress, err := connection.ReadFrom(buffer)
			if err != nil {
				return
			}
			for _, reply := range buildReplies(string(buffer[:byteCount])) {
				_, _ = connection.WriteTo([]byte(reply), clientAddress)
			}
		}
	}()
	return connection.LocalAddr().String(), nil
}

// EncodeInfo returns info as a reply in the Source format.
func EncodeInfo(info a2s.Info) string {
	counts := string([]byte{info.PlayerCount, info.MaxPlayerCount})
	return "\xff\xff\xff\xffI\x11Homespawn\x00" + info.MapName + "\x00cstrike\x00" + info.Game + "\x00\x0a\x00" + counts + "\x00dl\x00\x011.1.2.7\x00"
}
