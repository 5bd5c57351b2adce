// Package faultproxy is a loopback TCP proxy with which a test takes a service down and brings it back.
package faultproxy

import (
	"io"
	"net"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards connections to one target while it is available.
type Proxy struct {
	// Address is the host:port that clients use in place of the target's.
	Address string
	Port    int

	targetAddress string
	mutex         sync.Mutex
	isAvailable   bool
	connections   []net.Conn
}

// Start returns an available proxy, which stops when the test ends. targetAddress is a host:port or
// the path of a Unix socket.
func Start(t testing.TB, targetAddress string) *Proxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &Proxy{
		Address:       listener.Addr().String(),
		Port:          listener.Addr().(*net.TCPAddr).Port,
		targetAddress: targetAddress,
		isAvailable:   true,
	}
	t.Cleanup(func() {
		listener.Close()
		proxy.SetAvailable(false)
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forwardConnection(client)
		}
	}()
	return proxy
}

// SetAvailable starts or ends an outage, which cuts the open connections and closes new ones.
func (p *Proxy) SetAvailable(isAvailable bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isAvailable = isAvailable
	if isAvailable {
		return
	}
	for _, connection := range p.connections {
		connection.Close()
	}
	p.connections = nil
}

func (p *Proxy) forwardConnection(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !p.isAvailable {
		client.Close()
		return
	}
	network := "tcp"
	if filepath.IsAbs(p.targetAddress) {
		network = "unix"
	}
	target, err := net.Dial(network, p.targetAddress)
	if err != nil {
		client.Close()
		return
	}
	p.connections = append(p.connections, client, target)
	go copyUntilClosed(target, client)
	go copyUntilClosed(client, target)
}

func copyUntilClosed(destination, source net.Conn) {
	defer destination.Close()
	_, _ = io.Copy(destination, source)
}
