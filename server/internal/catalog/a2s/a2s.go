// Package a2s implements the A2S_INFO query of Valve's game servers, for Source and GoldSrc.
// See https://developer.valvesoftware.com/wiki/Server_queries.
package a2s

import (
	"context"
	"errors"
	"fmt"
	"net"
	"strings"
	"time"
)

const (
	infoRequest     = "\xff\xff\xff\xffTSource Engine Query\x00"
	challengeHeader = "\xff\xff\xff\xffA"
	sourceHeader    = "\xff\xff\xff\xffI"
	goldSrcHeader   = "\xff\xff\xff\xffm"

	challengeLength = 4
	appIDLength     = 2
	maxPacketLength = 1400
	maxRequestCount = 4
)

var errMalformedReply = errors.New("malformed A2S_INFO reply")

// Info is the state of a game server.
type Info struct {
	Game           string
	MapName        string
	PlayerCount    uint8
	MaxPlayerCount uint8
}

// QueryInfo sends A2S_INFO to the UDP address "host:port", and answers its challenges, within timeout.
func QueryInfo(ctx context.Context, address string, timeout time.Duration) (Info, error) {
	dialer := net.Dialer{Deadline: time.Now().Add(timeout)}
	connection, err := dialer.DialContext(ctx, "udp", address)
	if err != nil {
		return Info{}, err
	}
	defer connection.Close()
	if err := connection.SetDeadline(dialer.Deadline); err != nil {
		return Info{}, err
	}

	request := infoRequest
	buffer := make([]byte, maxPacketLength)
	for range maxRequestCount {
		if _, err := connection.Write([]byte(request)); err != nil {
			return Info{}, err
		}
		byteCount, err := connection.Read(buffer)
		if err != nil {
			return Info{}, err
		}
		reply := string(buffer[:byteCount])
		challenge, isChallenge := strings.CutPrefix(reply, challengeHeader)
		if !isChallenge || len(challenge) < challengeLength {
			return parseReply(reply)
		}
		request = infoRequest + challenge[:challengeLength]
	}
	return Info{}, fmt.Errorf("%s answered %d requests with a challenge", address, maxRequestCount)
}

func parseReply(reply string) (Info, error) {
	if payload, isSource := strings.CutPrefix(reply, sourceHeader); isSource && payload != "" {
		return parseFields(payload[1:], appIDLength) // The first byte is the protocol version.
	}
	if payload, isGoldSrc := strings.CutPrefix(reply, goldSrcHeader); isGoldSrc {
		_, fields, _ := strings.Cut(payload, "\x00") // The first string is the server's address.
		return parseFields(fields, 0)
	}
	return Info{}, errMalformedReply
}

// parseFields reads four NUL-terminated strings: name, map, game directory and game.
// The two player counts are at countOffset in the bytes after them.
func parseFields(payload string, countOffset int) (Info, error) {
	fields := strings.SplitN(payload, "\x00", 5)
	if len(fields) < 5 || len(fields[4]) < countOffset+2 {
		return Info{}, errMalformedReply
	}
	mapName, game, counts := fields[1], fields[3], fields[4][countOffset:]
	return Info{
		Game:           strings.ToValidUTF8(game, "\uFFFD"),
		MapName:        strings.ToValidUTF8(mapName, "\uFFFD"),
		PlayerCount:    counts[0],
		MaxPlayerCount: counts[1],
	}, nil
}
