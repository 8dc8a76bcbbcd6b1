package media

import (
	"bytes"
	"image"
	"image/draw"
	"image/gif"

	"homespawn/internal/apierror"
)

const maxFrameCount = 1000

// Block layout from the GIF89a specification.
const (
	gifHeaderLength          = 13
	gifHeaderFlagsIndex      = 10
	gifExtensionIntroducer   = 0x21
	gifImageSeparator        = 0x2c
	gifImageDescriptorLength = 10
)

var errTooManyFrames = apierror.NewInvalidField("file", "image_too_large", "This animation is too long. The limit is 1,000 frames")

// countGIFFrames counts image descriptors without decoding pixels, which image/gif cannot do.
// content must have a header that gif.DecodeConfig accepts.
func countGIFFrames(content []byte) (frameCount int) {
	index := gifHeaderLength + getColorTableLength(content[gifHeaderFlagsIndex])
	for index+gifImageDescriptorLength <= len(content) {
		switch content[index] {
		case gifExtensionIntroducer:
			index += 2 // The introducer and the label.
		case gifImageSeparator:
			frameCount++
			flags := content[index+gifImageDescriptorLength-1]
			index += gifImageDescriptorLength + getColorTableLength(flags) + 1 // The last byte is the LZW code size.
		default:
			return frameCount
		}
		// Both kinds of block end with length-prefixed sub-blocks and a zero byte.
		for index < len(content) && content[index] != 0 {
			index += 1 + int(content[index])
		}
		index++
	}
	return frameCount
}

func getColorTableLength(flags byte) int {
	if flags&0x80 == 0 {
		return 0
	}
	return 3 << (flags&0x07 + 1)
}

// reencodeGIF keeps every frame and drops the comment and application extensions.
func reencodeGIF(content []byte, _ string) (image.Image, encodedImage, error) {
	animation, err := gif.DecodeAll(bytes.NewReader(content))
	if err != nil {
		return nil, encodedImage{}, errDamagedImage
	}
	var buffer bytes.Buffer
	if err := gif.EncodeAll(&buffer, animation); err != nil {
		return nil, encodedImage{}, errDamagedImage
	}
	// The first frame may cover only a part of the canvas.
	canvas := image.NewNRGBA(image.Rect(0, 0, animation.Config.Width, animation.Config.Height))
	draw.Draw(canvas, canvas.Bounds(), animation.Image[0], image.Point{}, draw.Src)
	return canvas, encodedImage{content: buffer.Bytes(), contentType: "image/gif"}, nil
}
