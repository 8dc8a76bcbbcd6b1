package media

import (
	"bufio"
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/database"
	"homespawn/internal/filestore"
	"homespawn/internal/httpapi"
	"homespawn/internal/markup"
	"homespawn/internal/media/mediaapi"
	"homespawn/internal/media/mediadb"
	"homespawn/internal/viewer"
)

const (
	// An MP4 file starts with a box: 4 bytes of length, "ftyp" and a major brand of 4 bytes.
	mp4BoxTypeIndex = 4
	mp4HeaderLength = 12
)

// mp4BrandPattern excludes the brands of QuickTime, HEIC and audio files, which have the same box.
var mp4BrandPattern = regexp.MustCompile(`^ftyp(mp4|iso|avc|M4V|MSNV|XAVC|dash)`)

var (
	errUnsupportedVideo = apierror.NewInvalidField("file", "unsupported_video", "Use an MP4 video")
	errFileEmpty        = apierror.NewInvalidField("file", "file_empty", "This file is empty")
)

// UploadVideo stores an MP4 file that only its owner can read until a write attaches it.
func (h *Handler) UploadVideo(ctx context.Context, request mediaapi.UploadVideoRequestObject) (mediaapi.UploadVideoResponseObject, error) {
	content := bufio.NewReader(request.Body)
	header, err := content.Peek(mp4HeaderLength)
	if err != nil || !mp4BrandPattern.Match(header[mp4BoxTypeIndex:]) {
		return nil, errUnsupportedVideo
	}
	file, err := h.receiveFile(ctx, KindVideo, request.Params.FileName, content)
	return mediaapi.UploadVideo201JSONResponse(file), err
}

// UploadFile stores a file of any format that only its owner can read until a write attaches it.
func (h *Handler) UploadFile(ctx context.Context, request mediaapi.UploadFileRequestObject) (mediaapi.UploadFileResponseObject, error) {
	file, err := h.receiveFile(ctx, KindFile, request.Params.FileName, request.Body)
	return mediaapi.UploadFile201JSONResponse(file), err
}

// receiveFile buffers content in a temporary file, because a Store reads from a seekable source.
func (h *Handler) receiveFile(ctx context.Context, kind Kind, fileName string, content io.Reader) (mediaapi.StoredFile, error) {
	// httpapi.Guard enforces the same limit, but only after that many bytes have arrived.
	request := httpapi.GetRequest(ctx)
	if maxByteCount := httpapi.GetPolicy(request).MaxBodyBytes; request.ContentLength > maxByteCount {
		return mediaapi.StoredFile{}, &http.MaxBytesError{Limit: maxByteCount}
	}
	buffer, err := os.CreateTemp("", "homespawn-upload-")
	if err != nil {
		return mediaapi.StoredFile{}, fmt.Errorf("create upload buffer: %w", err)
	}
	defer buffer.Close()
	// An unlinked file stays readable through buffer, and a crash cannot leave it behind.
	if err := os.Remove(buffer.Name()); err != nil {
		return mediaapi.StoredFile{}, fmt.Errorf("unlink upload buffer: %w", err)
	}
	byteCount, err := io.Copy(buffer, content)
	_, isDiskError := errors.AsType[*fs.PathError](err)
	switch {
	case isDiskError:
		return mediaapi.StoredFile{}, fmt.Errorf("write upload buffer: %w", err)
	case err != nil:
		return mediaapi.StoredFile{}, httpapi.ConvertDecodingError(err)
	case byteCount == 0:
		return mediaapi.StoredFile{}, errFileEmpty
	}
	return SaveFile(ctx, h.pool, h.store, NewFile{
		ID: database.GenerateID(), OwnerID: new(viewer.GetUserID(ctx)), Kind: kind, FileName: fileName, Content: buffer,
	})
}

// NewFile is a file to save unchanged. Kind is KindVideo or KindFile. OwnerID is nil for an imported file.
type NewFile struct {
	ID       uuid.UUID
	OwnerID  *uuid.UUID
	Kind     Kind
	FileName string
	Content  io.ReadSeeker
}

// SaveFile writes upload to store, and then its uploads row.
// A new row is unattached; saving an existing ID again replaces its content and keeps its name and target.
func SaveFile(ctx context.Context, db database.Executor, store filestore.Store, upload NewFile) (mediaapi.StoredFile, error) {
	byteCount, endError := upload.Content.Seek(0, io.SeekEnd)
	_, startError := upload.Content.Seek(0, io.SeekStart)
	if err := errors.Join(endError, startError); err != nil {
		return mediaapi.StoredFile{}, fmt.Errorf("measure upload %s: %w", upload.ID, err)
	}
	if err := store.PutFile(ctx, buildFileKey(upload.ID), upload.Content); err != nil {
		return mediaapi.StoredFile{}, fmt.Errorf("store upload %s: %w", upload.ID, err)
	}
	// An upload with a name is served as an attachment, so the name is never empty.
	fileName := cmp.Or(markup.CollapseWhitespace(strings.ToValidUTF8(upload.FileName, "_")), "file")
	err := mediadb.New(db).SaveUpload(ctx, mediadb.SaveUploadParams{
		ID: upload.ID, OwnerID: upload.OwnerID, ContentType: string(upload.Kind), FileName: fileName, ByteCount: byteCount,
	})
	if err != nil {
		return mediaapi.StoredFile{}, fmt.Errorf("create upload %s: %w", upload.ID, err)
	}
	return BuildFile(ctx, upload.ID, fileName, byteCount), nil
}

// BuildFile returns the API form of an uploads row that is not an image.
func BuildFile(ctx context.Context, uploadID uuid.UUID, fileName string, byteCount int64) mediaapi.StoredFile {
	return mediaapi.StoredFile{ID: uploadID, URL: BuildFileURL(ctx, uploadID), Name: fileName, ByteCount: byteCount}
}
