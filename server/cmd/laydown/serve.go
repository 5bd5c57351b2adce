package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/caarlos0/env/v11"

	"laydown/server/internal/app"
	"laydown/server/internal/auth"
	"laydown/server/internal/database"
	"laydown/server/internal/objectstore"
	"laydown/server/internal/weather"
	"laydown/server/migrations"
)

// serverConfig is parsed as a whole, so that one error names every missing variable.
type serverConfig struct {
	App         app.Config
	SMTP        auth.SMTPConfig
	ObjectStore objectstore.Config
	Weather     weather.Config
}

func runServer(ctx context.Context) error {
	config, err := env.ParseAs[serverConfig]()
	if err != nil {
		return err
	}

	weatherSource, err := weather.NewSource(config.Weather)
	if err != nil {
		return err
	}
	deps := app.Dependencies{
		Logger:  slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: config.App.LogLevel})),
		Weather: weather.NewService(weatherSource, time.Now),
	}
	if deps.Mailer, err = auth.NewSMTPMailer(config.SMTP); err != nil {
		return err
	}
	if deps.ObjectStore, err = objectstore.New(config.ObjectStore); err != nil {
		return err
	}
	if deps.Pool, err = database.Connect(ctx, config.App.Database); err != nil {
		return err
	}
	defer deps.Pool.Close()
	if err := database.Migrate(ctx, deps.Pool, migrations.Files); err != nil {
		return err
	}

	instance, err := app.New(config.App, deps)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", config.App.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	return instance.Run(ctx, listener)
}
