// Package vectortest loads the test vectors that the server and the app share.
package vectortest

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// LoadCases decodes api/vectors/<fileName>. The calling test must be in a package directly under internal/.
func LoadCases[Case any](t *testing.T, fileName string) []Case {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("..", "..", "api", "vectors", filepath.Base(fileName)))
	require.NoError(t, err)
	var cases []Case
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)
	return cases
}
