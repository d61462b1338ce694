package devserver

import (
	"log/slog"

	"github.com/redis/go-redis/v9"

	"ropeline/server/internal/logging"
)

// ConfigureLogging limits the process's log to warnings and errors.
func ConfigureLogging() {
	slog.SetLogLoggerLevel(slog.LevelWarn)
	redis.SetLogger(logging.RedisLogger{})
}
