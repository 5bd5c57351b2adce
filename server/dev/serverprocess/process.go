// Package serverprocess builds a server entry and runs it as a child process, for crash tests and
// benchmarks.
package serverprocess

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"syscall"
	"time"
)

// The packages that Build accepts.
const (
	ProductionEntry = "laydown/server/cmd/laydown"
	DevEntry        = "laydown/server/dev"
)

const startupTimeout = time.Minute

// listeningPattern finds the two addresses in the server's startup log line, as text or JSON.
var listeningPattern = regexp.MustCompile(`listening\W+address\W+([\d.:]+)\W+metrics_address\W+([\d.:]+)`)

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
	process := &Process{command: exec.CommandContext(ctx, commandLine[0], commandLine[1:]...), exited: make(chan struct{})}
	process.command.Env = slices.Concat(os.Environ(), variables,
		[]string{"HTTP_ADDR=127.0.0.1:0", "METRICS_ADDR=127.0.0.1:0", "LOG_LEVEL=info"})
	log, err := process.command.StderrPipe()
	if err != nil {
		return nil, err
	}
	if err := process.command.Start(); err != nil {
		return nil, err
	}

	listening := make(chan []string, 1)
	go func() {
		for scanner := bufio.NewScanner(log); scanner.Scan(); {
			fmt.Fprintln(logOutput, scanner.Text())
			if match := listeningPattern.FindStringSubmatch(scanner.Text()); match != nil {
				listening <- match
			}
		}
		process.exitErr = process.command.Wait()
		close(process.exited)
	}()

	select {
	case match := <-listening:
		process.URL, process.MetricsURL = "http://"+match[1], "http://"+match[2]+"/metrics"
		return process, nil
	case <-process.exited:
		return nil, fmt.Errorf("the server ended during startup with %s", process.command.ProcessState)
	case <-time.After(startupTimeout):
		process.Kill()
		return nil, fmt.Errorf("the server was not listening after %s", startupTimeout)
	}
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
