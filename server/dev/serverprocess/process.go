// Package serverprocess builds a server entry and runs it as a child process, for crash tests and
// benchmarks.
package serverprocess

import (
	"context"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"time"
)

// The packages that Build accepts.
const (
	ProductionEntry = "laydown/server/cmd/laydown"
	DevEntry        = "laydown/server/dev"
)

const (
	startupTimeout = time.Minute
	pollInterval   = 20 * time.Millisecond
)

// Process is a running server.
type Process struct {
	URL        string
	MetricsURL string

	command *exec.Cmd
	exited  chan struct{}
	exitErr error
}

// Build compiles entry into outputDirectory and returns the executable's path.
func Build(ctx context.Context, entry, outputDirectory string) (string, error) {
	path := filepath.Join(outputDirectory, "laydown")
	if output, err := exec.CommandContext(ctx, "go", "build", "-o", path, entry).CombinedOutput(); err != nil {
		return "", fmt.Errorf("build %s: %w\n%s", entry, err, output)
	}
	return path, nil
}

// ListStandInVariables makes DevEntry use its stand-ins even if the environment names real services.
func ListStandInVariables(dataDirectory string) []string {
	return []string{
		"DEV_DATA_DIRECTORY=" + dataDirectory,
		"SMTP_HOST=", "S3_ENDPOINT=", "WEATHER_FORECAST_URL=", "WEATHER_ARCHIVE_URL=", "RECEIPT_PUBLIC_KEY=",
	}
}

// Start runs commandLine on free loopback ports and waits until it is ready. variables, as
// NAME=value, are added to the environment. The process is killed when ctx is done.
func Start(ctx context.Context, commandLine, variables []string, logOutput io.Writer) (*Process, error) {
	addresses, err := findFreeAddresses(2)
	if err != nil {
		return nil, err
	}
	process := &Process{
		URL:        "http://" + addresses[0],
		MetricsURL: "http://" + addresses[1] + "/metrics",
		command:    exec.CommandContext(ctx, commandLine[0], commandLine[1:]...),
		exited:     make(chan struct{}),
	}
	process.command.Env = append(append(os.Environ(), variables...), "HTTP_ADDR="+addresses[0], "METRICS_ADDR="+addresses[1])
	process.command.Stderr = logOutput
	if err := process.command.Start(); err != nil {
		return nil, err
	}
	go func() {
		process.exitErr = process.command.Wait()
		close(process.exited)
	}()
	if err := process.waitUntilReady(); err != nil {
		process.Kill()
		return nil, err
	}
	return process, nil
}

// Kill ends the process with SIGKILL, if it is still running, and waits for it.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	<-p.exited
}

// Stop sends SIGTERM and returns an error unless the process exits with status 0.
func (p *Process) Stop() error {
	if err := p.command.Process.Signal(syscall.SIGTERM); err != nil {
		return err
	}
	<-p.exited
	return p.exitErr
}

func (p *Process) waitUntilReady() error {
	timeout := time.After(startupTimeout)
	for {
		select {
		case <-p.exited:
			return fmt.Errorf("the server ended during startup with %s", p.command.ProcessState)
		case <-timeout:
			return fmt.Errorf("the server was not ready after %s", startupTimeout)
		case <-time.After(pollInterval):
			if response, err := http.Get(p.URL + "/readyz"); err == nil {
				return response.Body.Close()
			}
		}
	}
}

func findFreeAddresses(addressCount int) ([]string, error) {
	addresses := make([]string, addressCount)
	for i := range addresses {
		listener, err := net.Listen("tcp", "127.0.0.1:0")
		if err != nil {
			return nil, err
		}
		// The listeners stay open until the function returns, so the ports differ.
		defer listener.Close()
		addresses[i] = listener.Addr().String()
	}
	return addresses, nil
}
