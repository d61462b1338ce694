// Command dev runs the real server with stand-ins for Redis, SMTP, S3 and the app stores.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"ropeline/server/dev/devserver"
	"ropeline/server/dev/seed"
)

func main() {
	options := devserver.Options{Environment: env.ToMap(os.Environ())}
	flag.StringVar(&options.ListenAddress, "address", ":8080", "address to listen on")
	flag.BoolVar(&options.IsTemporary, "temporary", false, "use a new database, and drop it on exit")
	shouldSeed := flag.Bool("seed", true, "create the sample accounts and events unless they exist")
	flag.Parse()
	devserver.ConfigureLogging()

	if err := runServer(options, *shouldSeed); err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}

func runServer(options devserver.Options, shouldSeed bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	server, err := devserver.Start(ctx, options)
	if err != nil {
		return err
	}
	if shouldSeed {
		if err := seed.CreateSampleData(ctx, server.Dependencies); err != nil {
			return errors.Join(fmt.Errorf("seed database: %w", err), server.Close())
		}
		fmt.Println(seed.DescribeLogins())
	}
	fmt.Printf("Sent mail: %s/dev/mail\n", server.URL)
	fmt.Printf("Server: %s\n", server.URL)

	<-ctx.Done()
	return server.Close()
}
