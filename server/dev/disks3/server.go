// Package disks3 is the development stand-in for the object store: gofakes3 over a directory.
package disks3

import (
	"fmt"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"

	"laydown/server/internal/objectstore"
)

// Server serves the S3 API on a loopback port. It checks no credentials.
type Server struct {
	httpServer *httptest.Server
}

// Start serves the objects and open uploads in directory, which it creates if absent.
func Start(directory string) (*Server, error) {
	backend, err := newDiskBackend(directory)
	if err != nil {
		return nil, fmt.Errorf("open object directory %s: %w", directory, err)
	}
	return &Server{httpServer: httptest.NewServer(gofakes3.New(backend).Server())}, nil
}

// Config returns the configuration with which objectstore reaches the server.
func (s *Server) Config() objectstore.Config {
	return objectstore.Config{
		Endpoint:        s.httpServer.URL,
		Bucket:          "laydown",
		Region:          "us-east-1",
		AccessKeyID:     "development",
		SecretAccessKey: "development",
	}
}

// Close stops the server.
func (s *Server) Close() {
	s.httpServer.CloseClientConnections()
	s.httpServer.Close()
}
