// Package devserver starts the real server with stand-ins, for development and tests.
package devserver

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"

	"ropeline/server/dev/standin"
	"ropeline/server/internal/config"
	"ropeline/server/internal/httpapi"
	"ropeline/server/internal/platform"
	"ropeline/server/internal/server"
)

// Options selects the address and the database of a Server.
type Options struct {
	ListenAddress string
	// IsTemporary uses a new database and object directory, which Close deletes.
	IsTemporary bool
	// Environment overrides the development defaults. The process's variables supply DATABASE_URL only.
	Environment map[string]string
}

// Server is a running server together with its stand-ins.
type Server struct {
	URL          string
	MetricsURL   string
	Dependencies *platform.Dependencies
	Mailbox      *standin.Mailbox
	ObjectStore  *httptest.Server
	// Redis is unused when REDIS_URL is set.
	Redis *standin.Redis

	cleanups []func() error
}

// Start creates and migrates the database, and serves until Close.
func Start(ctx context.Context, options Options) (_ *Server, err error) {
	started := &Server{}
	defer func() {
		if err != nil {
			err = errors.Join(err, started.Close())
		}
	}()

	listener, err := net.Listen("tcp", options.ListenAddress)
	if err != nil {
		return nil, err
	}
	started.URL = fmt.Sprintf("http://127.0.0.1:%d", listener.Addr().(*net.TCPAddr).Port)

	database, err := CreateDatabase(ctx, options.IsTemporary)
	if err != nil {
		return nil, err
	}
	objectDirectory := filepath.Join(os.TempDir(), database.Name+"_objects")
	if options.IsTemporary {
		started.addCleanup(database.Drop)
		started.addCleanup(func() error { return os.RemoveAll(objectDirectory) })
	}
	if err := started.startStandIns(objectDirectory); err != nil {
		return nil, err
	}
	settings, err := config.Load(started.buildEnvironment(database, options.Environment))
	if err != nil {
		return nil, err
	}
	if started.Dependencies, err = platform.Open(settings); err != nil {
		return nil, err
	}
	started.addCleanup(started.Dependencies.Close)
	if err := started.Dependencies.DB.Migrate(ctx); err != nil {
		return nil, err
	}
	metricsListener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	started.MetricsURL = "http://" + metricsListener.Addr().String()
	started.serveInBackground(server.Listeners{API: listener, Metrics: metricsListener})
	return started, nil
}

// Close stops the server and then what it depends on.
func (s *Server) Close() (err error) {
	for _, cleanup := range slices.Backward(s.cleanups) {
		err = errors.Join(err, cleanup())
	}
	s.cleanups = nil
	return err
}

func (s *Server) addCleanup(cleanup func() error) {
	s.cleanups = append(s.cleanups, cleanup)
}

func (s *Server) startStandIns(objectDirectory string) (err error) {
	if s.Redis, err = standin.StartRedis(); err != nil {
		return err
	}
	s.addCleanup(s.Redis.Stop)
	if s.Mailbox, err = standin.StartMailbox(); err != nil {
		return err
	}
	s.addCleanup(s.Mailbox.Close)
	if s.ObjectStore, err = standin.StartObjectStore(objectDirectory); err != nil {
		return err
	}
	s.addCleanup(func() error { s.ObjectStore.Close(); return nil })
	return nil
}

// buildEnvironment gives each variable that is unset or empty its development default.
func (s *Server) buildEnvironment(database Database, overrides map[string]string) map[string]string {

	environment := map[string]string{
		"PUBLIC_URL":           s.URL,
		"JWT_SECRET":           "development-secret-never-use-in-production",
		"BCRYPT_COST":          "4",
		"REDIS_URL":            "redis://" + s.Redis.Addr(),
		"REDIS_NAMESPACE":      database.Name,
		"SMTP_URL":             "smtp+insecure://" + s.Mailbox.Address,
		"MAIL_FROM":            "Ropeline <mail@ropeline.example>",
		"S3_ENDPOINT":          s.ObjectStore.URL,
		"S3_BUCKET":            "ropeline",
		"S3_ACCESS_KEY_ID":     "development",
		"S3_SECRET_ACCESS_KEY": "development",
		"BILLING_CONTACT":      "billing@ropeline.example",
		"TRUSTED_PROXIES":      "",

		// Tests and benchmarks sign up thousands of users from the loopback address.
		"AUTH_ATTEMPTS_PER_ADDRESS": "1000000",
		// They also send the load of many devices as one user.
		"USER_REQUESTS_PER_MINUTE": "100000000",
	}
	for name, value := range overrides {
		if value != "" {
			environment[name] = value
		}
	}
	environment["DATABASE_URL"] = database.URL
	return environment
}

func (s *Server) serveInBackground(listeners server.Listeners) {
	options := httpapi.Options{
		ReceiptVerifier: standin.ReceiptVerifier{},
		ConfigureApp: func(app *fiber.App) {
			// The browser preview has another origin.
			app.Use(cors.New(cors.Config{ExposeHeaders: fiber.HeaderContentDisposition, MaxAge: 7200}))
			app.Get("/dev/mail", s.Mailbox.ServeMessages)
		},
	}
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- server.Serve(ctx, listeners, s.Dependencies, options) }()
	s.addCleanup(func() error {
		cancel()
		return <-result
	})
}
