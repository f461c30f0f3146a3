package httpapi

import (
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"
)

func requestHandler(t *testing.T, handler gin.HandlerFunc) (status int, body []byte, readErr error) {
	engine := gin.New()
	engine.GET("/", recoverPanic, handler)
	server := httptest.NewServer(engine)
	defer server.Close()
	response, err := server.Client().Get(server.URL)
	require.NoError(t, err)
	defer response.Body.Close()
	body, readErr = io.ReadAll(response.Body)
	return response.StatusCode, body, readErr
}

func TestPanicBecomesAnInternalError(t *testing.T) {
	status, body, err := requestHandler(t, func(*gin.Context) { panic("private detail") })

	require.NoError(t, err)
	require.Equal(t, http.StatusInternalServerError, status)
	require.Contains(t, string(body), `"code":"internal"`)
	require.NotContains(t, string(body), "private detail")
}

func TestFailureAfterTheFirstByteAbortsTheConnection(t *testing.T) {
	failures := map[string]gin.HandlerFunc{
		"error": func(c *gin.Context) { writeError(c, errors.New("query failed")) },
		"panic": func(*gin.Context) { panic("query failed") },
	}
	for name, fail := range failures {
		_, _, err := requestHandler(t, func(c *gin.Context) {
			c.String(http.StatusOK, "first row\n")
			c.Writer.Flush()
			fail(c)
		})

		require.ErrorIs(t, err, io.ErrUnexpectedEOF, name)
	}
}
