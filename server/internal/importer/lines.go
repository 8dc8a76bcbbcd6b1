package importer

import (
	"bufio"
	"bytes"
	"errors"
	"io"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	maxLineBytes      = 8 << 20
	maxBatchBytes     = 8 << 20
	maxBatchLineCount = 5000
)

type line struct {
	number int
	// content is cut after maxLineBytes.
	content []byte
}

type lineReader struct {
	reader    *bufio.Reader
	lineCount int
}

func newLineReader(source io.Reader) *lineReader {
	return &lineReader{reader: bufio.NewReader(transform.NewReader(source, unicode.BOMOverride(transform.Nop)))}
}

// readBatch returns the next lines that are not blank, and none at the end of the file.
func (r *lineReader) readBatch() ([]line, error) {
	var batch []line
	for byteCount := 0; byteCount < maxBatchBytes && len(batch) < maxBatchLineCount; {
		content, err := r.readLine()
		if !errors.Is(err, io.EOF) && err != nil {
			return nil, err
		}
		r.lineCount++
		if len(bytes.TrimSpace(content)) > 0 {
			batch = append(batch, line{number: r.lineCount, content: content})
			byteCount += len(content)
		}
		if errors.Is(err, io.EOF) {
			break
		}
	}
	return batch, nil
}

func (r *lineReader) readLine() (content []byte, err error) {
	for isPrefix := true; isPrefix && err == nil; {
		var part []byte
		part, isPrefix, err = r.reader.ReadLine()
		if len(content) <= maxLineBytes {
			content = append(content, part...)
		}
	}
	return content, err
}
