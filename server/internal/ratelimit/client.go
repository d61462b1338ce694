package ratelimit

import (
	"net/netip"
	"slices"
	"strings"
)

// ipv6NetworkBits is the prefix that one subscriber holds: every address in it counts as one client.
const ipv6NetworkBits = 64

// ResolveClient returns the network by which a request is counted. Each proxy appends its own peer
// to X-Forwarded-For, so forwardedFor is read from the right, and only past trusted proxies: the
// entries further left come from the client.
func ResolveClient(peer netip.Addr, forwardedFor string, trustedProxies []netip.Prefix) netip.Prefix {
	address := peer.Unmap()
	for _, entry := range slices.Backward(strings.Split(forwardedFor, ",")) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
		forwardedAddress, err := netip.ParseAddr(strings.TrimSpace(entry))
		if !isTrusted || err != nil {
			break
		}
		address = forwardedAddress.Unmap()
	}
	return netip.PrefixFrom(address, min(address.BitLen(), ipv6NetworkBits)).Masked()
}
