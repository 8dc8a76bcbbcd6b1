package media_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"homespawn/internal/commonapi"
	"homespawn/internal/testserver"
)

const locationMetadata = "GPS 50.08N 14.42E"

// encodeRotatedJPEG returns a 40×20 JPEG whose EXIF segment has orientation 6 (rotate 90°) and locationMetadata.
func encodeRotatedJPEG(t *testing.T) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, image.NewGray(image.Rect(0, 0, 40, 20)), nil))
	exif := []byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" + "\x00\x01" + "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + "\x00\x00\x00\x00" + locationMetadata)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(exif)+2))
	return slices.Concat(buffer.Bytes()[:2], segmentHeader, exif, buffer.Bytes()[2:])
}

// encodeGIF returns an animation of 1×1 frames on a square canvas.
func encodeGIF(t *testing.T, frameCount, canvasSide int) []byte {
	t.Helper()
	palette := color.Palette{color.Black, color.White}
	frame := image.NewPaletted(image.Rect(0, 0, 1, 1), palette)
	var buffer bytes.Buffer
	require.NoError(t, gif.EncodeAll(&buffer, &gif.GIF{
		Image:  slices.Repeat([]*image.Paletted{frame}, frameCount),
		Delay:  slices.Repeat([]int{10}, frameCount),
		Config: image.Config{ColorModel: palette, Width: canvasSide, Height: canvasSide},
	}))
	return buffer.Bytes()
}

func uploadContent(t *testing.T, client *testserver.Client, content []byte) commonapi.Image {
	t.Helper()
	return testserver.DecodeJSON[commonapi.Image](t, client.PostFile(t, "/uploads", "image", content))
}

func TestUploadAppliesEXIFOrientation(t *testing.T) {
	t.Parallel()
	upload := uploadContent(t, testserver.New(t).CreateMember(t), encodeRotatedJPEG(t))

	require.Equal(t, []int32{20, 40}, []int32{upload.Width, upload.Height})
}

func TestUploadRemovesMetadataFromBothSizes(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).CreateMember(t)

	upload := uploadContent(t, owner, encodeRotatedJPEG(t))

	for _, fileURL := range []string{upload.URL, upload.ThumbnailURL} {
		response := owner.Get(t, fileURL)
		response.RequireStatus(t, http.StatusOK)
		require.NotContains(t, string(response.Body), locationMetadata)
	}
}

func TestUploadKeepsGIFFrames(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).CreateMember(t)

	upload := uploadContent(t, owner, encodeGIF(t, 3, 8))

	animation, err := gif.DecodeAll(bytes.NewReader(owner.Get(t, upload.URL).Body))
	require.NoError(t, err)
	require.Len(t, animation.Image, 3)
}

func TestUploadScalesThumbnail(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).CreateMember(t)

	upload := uploadContent(t, owner, testserver.EncodePNG(t, 1440, 100))

	header, _, err := image.DecodeConfig(bytes.NewReader(owner.Get(t, upload.ThumbnailURL).Body))
	require.NoError(t, err)
	require.Equal(t, []int{720, 50}, []int{header.Width, header.Height})
}

func TestUploadRefusalNamesTheCause(t *testing.T) {
	t.Parallel()
	owner := testserver.New(t).CreateMember(t)
	for _, testCase := range []struct {
		expectedCause  string
		expectedStatus int
		content        []byte
	}{
		{"JPEG, PNG, WebP or GIF", http.StatusUnprocessableEntity, []byte("<svg></svg>")},
		{"damaged", http.StatusUnprocessableEntity, testserver.EncodePNG(t, 40, 30)[:50]},
		{"16,384 pixels", http.StatusUnprocessableEntity, testserver.EncodePNG(t, 16385, 1)},
		{"1,000 frames", http.StatusUnprocessableEntity, encodeGIF(t, 1001, 1)},
		{"50 megapixels", http.StatusUnprocessableEntity, encodeGIF(t, 51, 1000)},
		{"15 MiB", http.StatusRequestEntityTooLarge, make([]byte, 15<<20+1)},
	} {
		t.Run(testCase.expectedCause, func(t *testing.T) {
			response := owner.PostFile(t, "/uploads", "image.png", testCase.content)

			response.RequireStatus(t, testCase.expectedStatus)
			require.Contains(t, string(response.Body), testCase.expectedCause)
		})
	}
}
