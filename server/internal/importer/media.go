package importer

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"path"
	"strings"

	"github.com/google/uuid"

	"homespawn/internal/apierror"
	"homespawn/internal/media"
)

// maxImageFileBytes is above the upload limit, since an archive holds camera originals.
const maxImageFileBytes = 64 << 20

// storeFileFunc stores the file at filePath of the archive as the upload uploadID.
type storeFileFunc func(f *fileImport, ctx context.Context, uploadID uuid.UUID, filePath string) error

// defineOptionalImages reads a path, or an array of paths, into an array of upload IDs.
// An image that cannot be read is reported, and the row is imported without it.
func defineOptionalImages(fieldName string) column {
	readValue := func(ctx context.Context, row *sourceRow) (any, error) {
		mediaPaths := []string{row.readScalar(fieldName)}
		if isArray := row.record[fieldName][0] == '['; isArray && json.Unmarshal(row.record[fieldName], &mediaPaths) != nil {
			return nil, row.newFieldError(fieldName, "paths inside media/")
		}
		uploadIDs := []uuid.UUID{}
		for _, mediaPath := range mediaPaths {
			uploadID, err := row.storeMedia(ctx, fieldName, mediaPath, (*fileImport).storeImage)
			switch _, isFatal := errors.AsType[systemError](err); {
			case isFatal:
				return nil, err
			case err != nil:
				row.problems = append(row.problems, fmt.Errorf("%w (the row is imported without it)", err))
			default:
				uploadIDs = append(uploadIDs, uploadID)
			}
		}
		return uploadIDs, nil
	}
	return column{fieldName: fieldName, sqlType: "uuid[]", readValue: readValue}.withDefault(nil)
}

// defineRequiredMedia reads a path into an upload ID. A row whose file cannot be read is left out.
func defineRequiredMedia(fieldName string, storeFile storeFileFunc) column {
	return column{fieldName: fieldName, sqlType: "uuid", readValue: func(ctx context.Context, row *sourceRow) (any, error) {
		mediaPath, err := row.readText(fieldName)
		if err != nil {
			return nil, err
		}
		return row.storeMedia(ctx, fieldName, mediaPath, storeFile)
	}}
}

// storeMedia skips a row that an earlier import added. The upload's ID depends only on the row
// and the path, so a rerun after an interruption overwrites the same upload.
func (r *sourceRow) storeMedia(ctx context.Context, fieldName, mediaPath string, storeFile storeFileFunc) (uuid.UUID, error) {
	run := r.fileImport
	uploadID := uuid.NewSHA1(uuid.NameSpaceURL, fmt.Appendf(nil, "%s/%q/%s", run.file.name, r.legacyID, mediaPath))
	var isImported bool
	err := run.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM imported_ids WHERE file_name = $1 AND legacy_id = $2)",
		run.file.name, r.legacyID).Scan(&isImported)
	if err != nil {
		return uploadID, systemError{err}
	}
	if isImported {
		return uploadID, nil
	}
	filePath := path.Join("media", strings.ReplaceAll(mediaPath, `\`, "/"))
	if !strings.HasPrefix(filePath, "media/") {
		return uploadID, fmt.Errorf("%s %q is not a path inside media/", fieldName, mediaPath)
	}
	if err := storeFile(run, ctx, uploadID, filePath); err != nil {
		return uploadID, fmt.Errorf("%s %q: %w", fieldName, mediaPath, err)
	}
	return uploadID, nil
}

func (f *fileImport) storeImage(ctx context.Context, uploadID uuid.UUID, filePath string) error {
	if info, err := fs.Stat(f.Archive, filePath); err == nil && info.Size() > maxImageFileBytes {
		return fmt.Errorf("the image is larger than %d MiB", maxImageFileBytes>>20)
	}
	content, err := fs.ReadFile(f.Archive, filePath)
	if err != nil {
		return err
	}
	image, err := media.ProcessImage(ctx, content)
	if refusal, ok := errors.AsType[*apierror.Error](err); ok {
		return errors.New(refusal.Message)
	}
	if err == nil && !f.IsDryRun {
		_, err = media.SaveImage(ctx, f.Pool, f.FileStore, media.NewImage{ID: uploadID, Image: image})
	}
	if err != nil {
		return systemError{err}
	}
	return nil
}

func (f *fileImport) storeDownload(ctx context.Context, uploadID uuid.UUID, filePath string) error {
	file, err := f.Archive.Open(filePath)
	if err != nil {
		return err
	}
	defer file.Close()
	if info, err := file.Stat(); err != nil || !info.Mode().IsRegular() || info.Size() == 0 {
		return errors.Join(errors.New("the file is empty or is not a regular file"), err)
	}
	if f.IsDryRun {
		return nil
	}
	upload := media.NewFile{ID: uploadID, Kind: media.KindFile, FileName: path.Base(filePath), Content: file.(io.ReadSeeker)}
	if _, err := media.SaveFile(ctx, f.Pool, f.FileStore, upload); err != nil {
		return systemError{err}
	}
	return nil
}
