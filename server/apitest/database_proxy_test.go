package apitest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// databaseProxy forwards loopback connections to PostgreSQL, and can cut them.
type databaseProxy struct {
	databaseURL string

	mutex       sync.Mutex
	isCut       bool
	connections []net.Conn
}

func startDatabaseProxy(t *testing.T, targetURL string) *databaseProxy {
	t.Helper()
	target, err := pgconn.ParseConfig(targetURL)
	require.NoError(t, err)
	listener := listenOnLoopback(t)
	proxyURL, err := url.Parse(targetURL)
	require.NoError(t, err)
	query := proxyURL.Query()
	query.Del("host")
	query.Del("port")
	proxyURL.Host, proxyURL.RawQuery = listener.Addr().String(), query.Encode()

	proxy := &databaseProxy{databaseURL: proxyURL.String()}
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client, target)
		}
	}()
	return proxy
}

func (p *databaseProxy) forwardConnection(client net.Conn, target *pgconn.Config) {
	defer func() { _ = client.Close() }()
	if !p.trackConnection(client) {
		return
	}
	network, address := pgconn.NetworkAddress(target.Host, target.Port)
	upstream, err := net.Dial(network, address)
	if err != nil {
		return
	}
	go func() {
		_, _ = io.Copy(upstream, client)
		_ = upstream.Close()
	}()
	_, _ = io.Copy(client, upstream)
}

// trackConnection reports false while the proxy is cut.
func (p *databaseProxy) trackConnection(client net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	return !p.isCut
}

// cutConnections closes the open connections, and refuses new ones until acceptConnections.
// A statement that PostgreSQL has already received still commits, and its reply is lost.
func (p *databaseProxy) cutConnections() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.isCut, p.connections = true, nil
}

func (p *databaseProxy) acceptConnections() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = false
}
