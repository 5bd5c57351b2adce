package main

import (
	"fmt"
	"os"
	"path/filepath"
	"time"

	"github.com/caarlos0/env/v11"

	"laydown/server/dev/disks3"
	"laydown/server/dev/mailbox"
	"laydown/server/dev/receipts"
	"laydown/server/dev/sampleweather"
	"laydown/server/internal/app"
	"laydown/server/internal/auth"
	"laydown/server/internal/objectstore"
	"laydown/server/internal/weather"
)

// standIns are the local replacements for outside services.
type standIns struct {
	issuer       *receipts.Issuer
	weatherFault *sampleweather.FaultSwitch
	mailbox      *mailbox.Server
	s3Server     *disks3.Server
}

func startStandIns(dataDirectory string) (*standIns, error) {
	if err := os.MkdirAll(dataDirectory, 0o750); err != nil {
		return nil, fmt.Errorf("create DEV_DATA_DIRECTORY: %w", err)
	}
	source, err := selectWeatherSource()
	if err != nil {
		return nil, err
	}
	s := &standIns{weatherFault: sampleweather.NewFaultSwitch(weather.NewService(source, time.Now))}
	if s.issuer, err = receipts.OpenIssuer(dataDirectory); err != nil {
		return nil, err
	}
	if s.mailbox, err = mailbox.Start(os.Stdout); err != nil {
		return nil, err
	}
	if s.s3Server, err = disks3.Start(filepath.Join(dataDirectory, "objects")); err != nil {
		return nil, err
	}
	return s, nil
}

// Close stops the stand-in servers.
func (s *standIns) Close() error {
	s.s3Server.Close()
	return s.mailbox.Close()
}

// buildDependencies returns the production clients, connected to the stand-ins by default.
func (s *standIns) buildDependencies() (app.Dependencies, error) {
	deps := app.Dependencies{Weather: s.weatherFault}
	smtpConfig, err := selectConfig("SMTP_HOST", s.mailbox.Config())
	if err != nil {
		return deps, err
	}
	if deps.Mailer, err = auth.NewSMTPMailer(smtpConfig); err != nil {
		return deps, err
	}
	storeConfig, err := selectConfig("S3_ENDPOINT", s.s3Server.Config())
	if err != nil {
		return deps, err
	}
	deps.ObjectStore, err = objectstore.New(storeConfig)
	return deps, err
}

// selectConfig returns the real service's settings if variableName is set.
func selectConfig[T any](variableName string, standInConfig T) (T, error) {
	if os.Getenv(variableName) == "" {
		return standInConfig, nil
	}
	return env.ParseAs[T]()
}

func selectWeatherSource() (weather.Source, error) {
	if os.Getenv("WEATHER_FORECAST_URL") == "" && os.Getenv("WEATHER_ARCHIVE_URL") == "" {
		return sampleweather.NewSource(), nil
	}
	config, err := env.ParseAs[weather.Config]()
	if err != nil {
		return nil, err
	}
	return weather.NewSource(config)
}
