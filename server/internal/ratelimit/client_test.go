package ratelimit

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestClientIsTheLastAddressBeforeTheTrustedProxies(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	for name, testCase := range map[string]struct{ peer, forwardedFor, expected string }{
		"ignores the header of an untrusted peer":      {"203.0.113.1", "198.51.100.1", "203.0.113.1/32"},
		"reads the entry of a trusted proxy":           {"10.0.0.1", "203.0.113.1", "203.0.113.1/32"},
		"ignores the entries that the client sent":     {"10.0.0.1", "198.51.100.1, 10.0.0.9, 203.0.113.1", "203.0.113.1/32"},
		"follows a chain of trusted proxies":           {"10.0.0.1", "203.0.113.1, 10.0.0.2", "203.0.113.1/32"},
		"uses the proxy when the header is absent":     {"10.0.0.1", "", "10.0.0.1/32"},
		"stops at a malformed entry":                   {"10.0.0.1", "198.51.100.1, unknown", "10.0.0.1/32"},
		"treats an IPv4-mapped address as IPv4":        {"::ffff:10.0.0.1", "::ffff:203.0.113.1", "203.0.113.1/32"},
		"counts an IPv6 address by its 64-bit network": {"2001:db8:1:2:3:4:5:6", "", "2001:db8:1:2::/64"},
	} {
		t.Run(name, func(t *testing.T) {
			client := ResolveClient(netip.MustParseAddr(testCase.peer), testCase.forwardedFor, trustedProxies)

			assert.Equal(t, testCase.expected, client.String())
		})
	}
}
