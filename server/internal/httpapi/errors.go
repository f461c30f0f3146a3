package httpapi

import (
	"encoding/json"
	"errors"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
	"shiftmark/server/internal/database"
)

// statusClientClosedRequest is nginx's convention for a request that the client abandoned.
const statusClientClosedRequest = 499

// writeError answers with the API's one error shape. The text of an unexpected error goes to the log only.
func writeError(c *gin.Context, err error) {
	if c.Writer.Written() {
		_ = c.Error(err)
		// The status has been sent. Only a broken connection tells the client that the body is incomplete.
		panic(http.ErrAbortHandler)
	}
	if c.Request.Context().Err() != nil {
		// The client has disconnected, which cancelled the query. That is no failure of the server.
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	detail := convertError(err).Detail
	status := apperror.GetStatus(detail.Code)
	if status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	// A response that failed before its first byte may have set these for other content.
	for _, name := range []string{"Content-Type", "Content-Length", "Content-Disposition"} {
		c.Writer.Header().Del(name)
	}
	if detail.RetryAfterSec != nil {
		c.Header(retryAfterHeader, strconv.Itoa(*detail.RetryAfterSec))
	}
	c.AbortWithStatusJSON(status, api.ErrorBody{Error: detail})
}

func convertError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(api.ErrorCodePayloadTooLarge, "the request body exceeds %d bytes", sizeError.Limit)
	}
	if database.IsTransient(err) {
		return apperror.NewUnavailable("the service is temporarily unavailable")
	}
	return apperror.New(api.ErrorCodeInternal, "internal error; X-Request-Id identifies it in the server's log")
}

// writeDecodingError reports a request that passed validation but that the generated code cannot decode, such as an
// integer written as 1e2 or an upload that is not multipart.
func writeDecodingError(c *gin.Context, err error) {
	field := "body"
	if c.Request.Method == http.MethodGet {
		field = "query"
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		field = typeError.Field
	}
	writeError(c, apperror.NewInvalid(field, "cannot be decoded"))
}
