package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
	"golang.org/x/sync/semaphore"

	"homespawn/internal/apierror"
)

const (
	maxImageSide  = 16384
	maxPixelCount = 50_000_000
	thumbnailSide = 720
	jpegQuality   = 85
)

// supportedFormats excludes TIFF and BMP, whose decoders the imaging package registers.
var supportedFormats = []string{"jpeg", "png", "webp", "gif"}

// decodeSemaphore bounds memory: an image of maxPixelCount takes about 350 MiB to process.
var decodeSemaphore = semaphore.NewWeighted(2)

var (
	errUnsupportedImage = apierror.NewInvalidField("file", "unsupported_image", "Use a JPEG, PNG, WebP or GIF image")
	errDamagedImage     = apierror.NewInvalidField("file", "damaged_image", "This image could not be read. It may be damaged, or an animated WebP")
	errImageTooWide     = apierror.NewInvalidField("file", "image_too_large", "This image is too large. The limit is 16,384 pixels a side")
	errTooManyPixels    = apierror.NewInvalidField("file", "image_too_large", "This image is too large. The limit is 50 megapixels, over all frames")
)

type encodedImage struct {
	content     []byte
	contentType string
}

// ProcessedImage is an upright image without metadata, in both stored sizes.
type ProcessedImage struct {
	fullSize  encodedImage
	thumbnail encodedImage
	size      image.Point
}

// ProcessImage checks the format and dimensions of content before it decodes and re-encodes it.
func ProcessImage(ctx context.Context, content []byte) (ProcessedImage, error) {
	format, err := checkImageHeader(content)
	if err != nil {
		return ProcessedImage{}, err
	}
	if err := decodeSemaphore.Acquire(ctx, 1); err != nil {
		return ProcessedImage{}, err
	}
	defer decodeSemaphore.Release(1)

	reencodeImage := reencodeStillImage
	if format == "gif" {
		reencodeImage = reencodeGIF
	}
	firstFrame, fullSize, err := reencodeImage(content, format)
	if err != nil {
		return ProcessedImage{}, err
	}
	scaled := imaging.Fit(firstFrame, thumbnailSide, thumbnailSide, imaging.CatmullRom)
	thumbnail, err := encodeStillImage(scaled, !scaled.Opaque())
	return ProcessedImage{fullSize: fullSize, thumbnail: thumbnail, size: firstFrame.Bounds().Size()}, err
}

func checkImageHeader(content []byte) (format string, err error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	switch {
	case !slices.Contains(supportedFormats, format):
		return "", errUnsupportedImage
	case err != nil || header.Width == 0 || header.Height == 0:
		return "", errDamagedImage
	case max(header.Width, header.Height) > maxImageSide:
		return "", errImageTooWide
	}
	frameCount := 1
	if format == "gif" {
		frameCount = countGIFFrames(content)
	}
	switch {
	case frameCount > maxFrameCount:
		return "", errTooManyFrames
	case frameCount*header.Width*header.Height > maxPixelCount:
		return "", errTooManyPixels
	default:
		return format, nil
	}
}

func reencodeStillImage(content []byte, format string) (image.Image, encodedImage, error) {
	decoded, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, encodedImage{}, errDamagedImage
	}
	opaqueImage, reportsOpacity := decoded.(interface{ Opaque() bool })
	hasTransparency := !reportsOpacity || !opaqueImage.Opaque()
	encoded, err := encodeStillImage(decoded, format == "png" || hasTransparency)
	return decoded, encoded, err
}

func encodeStillImage(source image.Image, isLossless bool) (encodedImage, error) {
	format, contentType := imaging.JPEG, "image/jpeg"
	if isLossless {
		format, contentType = imaging.PNG, "image/png"
	}
	var buffer bytes.Buffer
	if err := imaging.Encode(&buffer, source, format, imaging.JPEGQuality(jpegQuality)); err != nil {
		return encodedImage{}, fmt.Errorf("encode %s: %w", contentType, err)
	}
	return encodedImage{content: buffer.Bytes(), contentType: contentType}, nil
}
