package faulttest

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"snaglens/server/internal/apptest"
	"snaglens/server/internal/config"
)

var listeningPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

var binaryPath string

// serverProcess is the production binary, running as a child process.
type serverProcess struct {
	*exec.Cmd
	url string
}

// TestMain builds the binary once for all tests.
func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "snaglens-faulttest-*")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "server")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "snaglens/server/cmd/server").CombinedOutput(); err != nil {
		panic(fmt.Sprintf("go build: %v: %s", err, output))
	}
	m.Run()
}

// startProcess runs the binary in an empty directory, on the database, Redis and media of settings.
func startProcess(t *testing.T, settings config.Config) serverProcess {
	t.Helper()
	command := exec.Command(binaryPath)
	command.Dir = t.TempDir()
	command.Env = append(os.Environ(),
		"DATABASE_URL="+settings.DatabaseURL, "REDIS_URL="+settings.RedisURL,
		"SMTP_URL="+settings.SMTPURL, "MAIL_FROM="+settings.MailFrom,
		"SECRET_KEY="+settings.SecretKey, "PUBLIC_URL="+settings.PublicURL,
		"MEDIA_DIR="+settings.MediaDir, "HTTP_ADDR=127.0.0.1:0",
	)
	log := &apptest.LogBuffer{}
	command.Stderr = log
	require.NoError(t, command.Start())
	t.Cleanup(func() {
		_ = command.Process.Kill()
		_ = command.Wait()
	})

	var match []string
	apptest.WaitUntil(t, "the server process listens", func() bool {
		require.NotContains(t, log.String(), "server failed")
		match = listeningPattern.FindStringSubmatch(log.String())
		return match != nil
	})
	return serverProcess{Cmd: command, url: "http://" + match[1]}
}
