package testserver

import (
	"bytes"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/commonapi"
)

// EncodePNG returns a black PNG image.
func EncodePNG(t testing.TB, width, height int) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, image.NewGray(image.Rect(0, 0, width, height))))
	return buffer.Bytes()
}

// PostFile sends content as the multipart field "file".
func (c *Client) PostFile(t testing.TB, path, fileName string, content []byte) *Response {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return c.SendRequest(t, http.MethodPost, path, writer.FormDataContentType(), &body)
}

// UploadImage uploads a 40×30 image through the API.
func (c *Client) UploadImage(t testing.TB) commonapi.Image {
	t.Helper()
	return DecodeJSON[commonapi.Image](t, c.PostFile(t, "/uploads", "image.png", EncodePNG(t, 40, 30)))
}
