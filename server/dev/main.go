// Command dev runs the server for development. Each outside service is replaced by a local
// stand-in unless its variables are set.
package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"laydown/server/dev/demo"
	"laydown/server/dev/pgadmin"
	"laydown/server/internal/app"
	"laydown/server/internal/database"
	"laydown/server/migrations"
)

// devConfig holds the settings that only this entry has.
type devConfig struct {
	DataDirectory string `env:"DEV_DATA_DIRECTORY" envDefault:".dev-data"`
	SkipDemoSeed  bool   `env:"DEV_SKIP_DEMO_SEED"`
}

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := env.ParseAs[devConfig]()
	if err != nil {
		return err
	}
	standIns, err := startStandIns(settings.DataDirectory)
	if err != nil {
		return err
	}
	defer standIns.Close()
	config, err := parseAppConfig(standIns.issuer.EncodePublicKey())
	if err != nil {
		return err
	}
	deps, err := standIns.buildDependencies()
	if err != nil {
		return err
	}
	deps.Logger = slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel}))
	if deps.Pool, err = connectOrCreateDatabase(ctx, config.Database); err != nil {
		return err
	}
	defer deps.Pool.Close()
	if err := database.Migrate(ctx, deps.Pool, migrations.Files); err != nil {
		return err
	}
	if !settings.SkipDemoSeed {
		if err := demo.Seed(ctx, deps.Pool, config.Quotas, time.Now()); err != nil {
			return err
		}
	}

	instance, err := app.New(config, deps)
	if err != nil {
		return err
	}
	instance.Handler = newDevRouter(instance.Handler, standIns)
	listener, err := net.Listen("tcp", config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	fmt.Printf("Laydown dev server: http://%s\n", listener.Addr())
	return instance.Run(ctx, listener)
}

// parseAppConfig reads the production settings over development defaults.
func parseAppConfig(receiptPublicKey string) (app.Config, error) {
	variables := map[string]string{
		"DATABASE_URL":       pgadmin.DefaultURL,
		"HTTP_ADDR":          "127.0.0.1:8080",
		"LOG_LEVEL":          "warn",
		"RECEIPT_PUBLIC_KEY": receiptPublicKey,
		"SIGN_IN_CODE_KEY":   rand.Text() + rand.Text(),
		// Every test signs in from the same address.
		"RATE_LIMIT_SIGN_IN_PER_MINUTE": "100000",
	}
	overrides := env.ToMap(os.Environ())
	maps.DeleteFunc(overrides, func(_, value string) bool { return value == "" })
	maps.Copy(variables, overrides)
	return env.ParseAsWithOptions[app.Config](env.Options{Environment: variables})
}

func connectOrCreateDatabase(ctx context.Context, config database.Config) (*pgxpool.Pool, error) {
	pool, err := database.Connect(ctx, config)
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); !ok || pgErr.Code != pgerrcode.InvalidCatalogName {
		return pool, err
	}
	if err := pgadmin.CreateDatabase(ctx, config.URL); err != nil {
		return nil, fmt.Errorf("create the database of DATABASE_URL: %w", err)
	}
	return database.Connect(ctx, config)
}
