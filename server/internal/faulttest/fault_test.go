package faulttest

import (
	"net/url"
	"os"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"snaglens/server/internal/app"
	"snaglens/server/internal/apptest"
)

const (
	faultCount = 4
	email      = "olivia@example.com"
)

// signalUnderLoad sends signal to faultCount successive server processes during a workload, and
// returns their exit codes. The workload moves to the next process after each signal.
func signalUnderLoad(t *testing.T, signal os.Signal) (*workload, []int) {
	t.Helper()
	server := apptest.NewServer(t)
	process := startProcess(t, server.Config)
	load := startWorkload(t, server.SignIn(email), process.url)
	var exitCodes []int
	for range faultCount {
		nextProcess := startProcess(t, server.Config)
		load.waitForProgress()
		require.NoError(t, process.Process.Signal(signal))
		load.serverURL.Store(&nextProcess.url)
		_ = process.Wait()
		exitCodes = append(exitCodes, process.ProcessState.ExitCode())
		process = nextProcess
	}
	return load, exitCodes
}

func TestKilledServerLosesNothing(t *testing.T) {
	load, _ := signalUnderLoad(t, syscall.SIGKILL)

	load.stopAndVerify()

	assert.Positive(t, load.failureCount.Load(), "no request was interrupted")
}

func TestTerminatedServerExitsCleanlyAndLosesNothing(t *testing.T) {
	load, exitCodes := signalUnderLoad(t, syscall.SIGTERM)

	load.stopAndVerify()

	assert.Equal(t, make([]int, faultCount), exitCodes)
}

func TestCutDatabaseConnectionsLoseNothing(t *testing.T) {
	var databaseProxy *apptest.Proxy
	server := apptest.NewServer(t, func(options *app.Options) {
		databaseURL, err := url.Parse(options.Config.DatabaseURL)
		require.NoError(t, err)
		databaseProxy = apptest.NewProxy(t, databaseURL.Host)
		databaseURL.Host = databaseProxy.Address
		options.Config.DatabaseURL = databaseURL.String()
	})
	load := startWorkload(t, server.SignIn(email), server.URL)

	for range faultCount {
		load.waitForProgress()
		databaseProxy.Disconnect()
		load.waitForFailures()
		databaseProxy.Reconnect()
	}

	load.waitForProgress()
	load.stopAndVerify()
}

func TestRedisOutageFailsNoRequest(t *testing.T) {
	server := apptest.NewServer(t)
	load := startWorkload(t, server.SignIn(email), server.URL)
	load.waitForProgress()

	server.RedisProxy.Disconnect()

	load.waitForProgress()
	load.stopAndVerify()
	assert.Zero(t, load.failureCount.Load())
}
