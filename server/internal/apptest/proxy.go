package apptest

import (
	"io"
	"net"
	"sync"
	"testing"
)

// Proxy forwards loopback TCP connections to a target and can cut them, so that a test causes an
// outage without stopping the target.
type Proxy struct {
	Address string

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

// NewProxy starts a Proxy to targetAddress that stops when the test ends.
func NewProxy(t testing.TB, targetAddress string) *Proxy {
	t.Helper()
	listener := listenOnLoopback(t)
	proxy := &Proxy{Address: listener.Addr().String()}
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forward(client, targetAddress)
		}
	}()
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.Disconnect()
	})
	return proxy
}

// Disconnect closes every open connection, and each new one until Reconnect.
func (p *Proxy) Disconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

// Reconnect forwards new connections again.
func (p *Proxy) Reconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = false
}

func (p *Proxy) forward(client net.Conn, targetAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown {
		_ = client.Close()
		return
	}
	target, err := net.Dial("tcp", targetAddress)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, target)
	go copyAndClose(client, target)
	go copyAndClose(target, client)
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
