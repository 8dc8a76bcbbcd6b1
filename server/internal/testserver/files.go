package testserver

import (
	"bytes"
	"net/http"
	"net/url"
	"testing"
)

// PostRawFile sends content as the request body, with its name in the query.
func (c *Client) PostRawFile(t testing.TB, path, fileName string, content []byte) *Response {
	t.Helper()
	return c.SendRequest(t, http.MethodPost, path+"?fileName="+url.QueryEscape(fileName), "application/octet-stream", bytes.NewReader(content))
}
