// Package standin provides in-process replacements for Redis, SMTP, S3 and the app stores.
package standin

import (
	"time"

	"github.com/alicebob/miniredis/v2"
)

const expiryInterval = 100 * time.Millisecond

// Redis is an in-process Redis server.
type Redis struct {
	*miniredis.Miniredis
	stopped chan struct{}
}

// StartRedis listens on a free loopback port.
func StartRedis() (*Redis, error) {
	instance, err := miniredis.Run()
	if err != nil {
		return nil, err
	}
	server := &Redis{Miniredis: instance, stopped: make(chan struct{})}
	go server.expireKeys()
	return server, nil
}

// Stop ends the server for good. Close and Restart simulate an outage.
func (r *Redis) Stop() error {
	close(r.stopped)
	r.Close()
	return nil
}

// expireKeys exists because miniredis has no clock of its own.
func (r *Redis) expireKeys() {
	ticks := time.Tick(expiryInterval)
	for {
		select {
		case <-r.stopped:
			return
		case <-ticks:
			r.FastForward(expiryInterval)
		}
	}
}
