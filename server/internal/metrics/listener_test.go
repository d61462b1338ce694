package metrics

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSecondListenerOnOneAddressStaysOnLoopback(t *testing.T) {
	first, err := Listen("127.0.0.1:0")
	require.NoError(t, err)
	defer func() { assert.NoError(t, first.Close()) }()

	second, err := Listen(first.Addr().String())

	require.NoError(t, err)
	assert.True(t, second.Addr().(*net.TCPAddr).IP.IsLoopback())
	assert.NoError(t, second.Close())
}
