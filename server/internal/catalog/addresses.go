package catalog

import (
	"net"
	"net/netip"
	"regexp"
	"strconv"
	"strings"

	"homespawn/internal/apierror"
)

const defaultGamePort = "27015"

var (
	connectPrefixPattern = regexp.MustCompile(`^(connect\s+|steam://connect/)`)
	// The last label starts with a letter, so that a mistyped IP address is not taken for a name.
	hostNamePattern = regexp.MustCompile(`^([a-z0-9][a-z0-9-]*\.)*[a-z][a-z0-9-]*$`)

	errInvalidHost = apierror.NewInvalidField("address", "invalid_address", "Enter a host and a port, such as play.example.org:27015")
	errInvalidPort = apierror.NewInvalidField("address", "invalid_address", "The port must be a number from 1 to 65535")
)

// parseAddress returns "host:port" for an address, a console command or a Steam link.
func parseAddress(typedAddress string) (string, error) {
	text := connectPrefixPattern.ReplaceAllString(strings.ToLower(strings.TrimSpace(typedAddress)), "")
	text = strings.TrimSuffix(text, "/")
	host, portText, err := net.SplitHostPort(text)
	if err != nil {
		host, portText = strings.Trim(text, "[]"), defaultGamePort
	}
	ipAddress, err := netip.ParseAddr(host)
	isSingleHostAddress := err == nil && (ipAddress.IsGlobalUnicast() || ipAddress.IsLoopback())
	if strings.Contains(text, "/") || (!isSingleHostAddress && !hostNamePattern.MatchString(host)) {
		return "", errInvalidHost
	}
	port, err := strconv.ParseUint(strings.TrimSpace(portText), 10, 16)
	if err != nil || port == 0 {
		return "", errInvalidPort
	}
	return net.JoinHostPort(host, strconv.FormatUint(port, 10)), nil
}
