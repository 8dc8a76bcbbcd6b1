package main_test

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/testserver"
)

// binaryPath is the release binary. It is built without CGO_ENABLED=0, which would compile every dependency
// once more instead of sharing the dev server's build cache. TestReleaseBinaryNeedsNoCgo covers that setting.
var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "homespawn-binary-")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "homespawn")
	if output, err := exec.Command("go", "build", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		panic(fmt.Errorf("build the release binary: %w\n%s", err, output))
	}
	m.Run()
}

// buildCommand returns a command of the release binary that shares the database, files and secret of server.
func buildCommand(t *testing.T, server *testserver.Server, arguments ...string) *exec.Cmd {
	t.Helper()
	settings := server.Dependencies.Config
	command := exec.CommandContext(t.Context(), binaryPath, arguments...)
	command.Env = []string{
		"DATABASE_URL=" + settings.Database.URL, "JWT_SECRET=" + settings.JWTSecret, "MEDIA_DIRECTORY=" + settings.Storage.MediaDirectory,
		"HTTP_ADDRESS=127.0.0.1:0", "WRITE_RATE_LIMIT=100000", "PGAPPNAME=release",
	}
	return command
}

// startProcess starts a serve command and returns the base URL that it logs.
func startProcess(t *testing.T, command *exec.Cmd) string {
	t.Helper()
	logOutput, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() }) // t.Context has killed the process by then.

	firstLine, err := bufio.NewReader(logOutput).ReadBytes('\n')
	require.NoError(t, err)
	var entry struct{ Address string }
	require.NoError(t, json.Unmarshal(firstLine, &entry), "first log line: %s", firstLine)
	go func() { _, _ = io.Copy(io.Discard, logOutput) }()
	return "http://" + entry.Address
}

// runCommand fails the test unless the command succeeds, and returns its output.
func runCommand(t *testing.T, server *testserver.Server, arguments ...string) string {
	t.Helper()
	output, err := buildCommand(t, server, arguments...).CombinedOutput()
	require.NoError(t, err, "output: %s", output)
	return string(output)
}
