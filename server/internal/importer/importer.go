// Package importer loads the old site's archive: one JSON Lines file per kind of row, and a media directory.
//
// Each file is streamed into a temporary table with COPY. SQL then rejects the rows that conflict, records the
// others in legacy_ids, and inserts the new ones. docs/import.md describes the format.
package importer

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"homespawn/internal/filestore"
)

// Importer holds the inputs of one import.
type Importer struct {
	Pool      *pgxpool.Pool
	FileStore filestore.Store
	Archive   fs.FS
	// TimeZone applies to times without an offset. When it is nil, such a time is a problem.
	TimeZone *time.Location
	// IsDryRun reports what an import would do, and stores nothing.
	IsDryRun bool
	// ReportProblem receives each row that was not imported in full.
	ReportProblem func(problem Problem)
	// TrackProgress returns a writer that receives a file's bytes as they are read.
	TrackProgress func(fileName string, byteCount int64) io.Writer
}

// Problem locates a fault in the archive.
type Problem struct {
	FileName   string
	LineNumber int
	Cause      string
}

func (p Problem) String() string {
	return fmt.Sprintf("%s:%d: %s", p.FileName, p.LineNumber, p.Cause)
}

// FileSummary counts the rows of one file.
type FileSummary struct {
	FileName     string
	RowCount     int
	NewRowCount  int
	ProblemCount int
}

type transactionStarter interface {
	Begin(ctx context.Context) (pgx.Tx, error)
}

// ImportArchive imports the files that are present, with one transaction per group of files.
func (i *Importer) ImportArchive(ctx context.Context) ([]FileSummary, error) {
	connection, err := i.openConnection(ctx)
	if err != nil {
		return nil, err
	}
	// Closing drops the temporary objects, releases the import lock and rolls back a dry run.
	defer connection.Close(context.WithoutCancel(ctx))
	if i.IsDryRun {
		tx, err := connection.Begin(ctx)
		if err != nil {
			return nil, err
		}
		return i.importGroups(ctx, tx, func() {})
	}

	if err := executeScript(ctx, connection, "drop_post_indexes.sql"); err != nil {
		return nil, err
	}
	// The indexes are built on a second connection while the remaining files load, and also after a failure.
	var indexBuild errgroup.Group
	startIndexBuild := sync.OnceFunc(func() {
		indexBuild.Go(func() error { return executeScript(context.WithoutCancel(ctx), i.Pool, "restore_indexes.sql") })
	})
	summaries, err := i.importGroups(ctx, connection, startIndexBuild)
	startIndexBuild()
	if err := errors.Join(err, indexBuild.Wait()); err != nil {
		return summaries, err
	}
	// VACUUM also empties the pending lists of the search indexes.
	_, err = connection.Exec(ctx, "VACUUM ANALYZE")
	return summaries, err
}

func (i *Importer) importGroups(ctx context.Context, db transactionStarter, onPostsImported func()) ([]FileSummary, error) {
	var summaries []FileSummary
	for _, files := range fileGroups {
		groupSummaries, err := i.importGroup(ctx, db, files)
		if err != nil {
			return summaries, err
		}
		summaries = append(summaries, groupSummaries...)
		if files[len(files)-1].name == postsFile.name {
			onPostsImported()
		}
	}
	if len(summaries) == 0 {
		return nil, errors.New("the directory has no archive file, such as users.jsonl or posts.jsonl")
	}
	return summaries, nil
}

// openConnection returns a dedicated connection that holds the import lock and has the temporary SQL functions.
func (i *Importer) openConnection(ctx context.Context) (*pgx.Conn, error) {
	pooledConnection, err := i.Pool.Acquire(ctx)
	if err != nil {
		return nil, err
	}
	connection := pooledConnection.Hijack()
	if err := executeScript(ctx, connection, "session.sql"); err != nil {
		return nil, errors.Join(err, connection.Close(ctx))
	}
	return connection, nil
}

func (i *Importer) importGroup(ctx context.Context, db transactionStarter, files []archiveFile) (summaries []FileSummary, err error) {
	err = pgx.BeginFunc(ctx, db, func(tx pgx.Tx) error {
		for _, file := range files {
			run := fileImport{Importer: i, tx: tx, file: file, summary: FileSummary{FileName: file.name + ".jsonl"}}
			if _, err := fs.Stat(i.Archive, run.summary.FileName); errors.Is(err, fs.ErrNotExist) {
				continue
			}
			if err := run.importRows(ctx); err != nil {
				return fmt.Errorf("import %s: %w", run.summary.FileName, err)
			}
			summaries = append(summaries, run.summary)
		}
		return nil
	})
	return summaries, err
}

// fileImport is the import of one file.
type fileImport struct {
	*Importer
	tx      pgx.Tx
	file    archiveFile
	summary FileSummary
}

func (f *fileImport) importRows(ctx context.Context) error {
	for _, runStep := range []func(ctx context.Context) error{f.stageRows, f.rejectRows, f.recordRows, f.mergeRows} {
		if err := runStep(ctx); err != nil {
			return err
		}
	}
	return nil
}

func (f *fileImport) reportLine(lineNumber int, cause string) {
	f.summary.ProblemCount++
	f.ReportProblem(Problem{FileName: f.summary.FileName, LineNumber: lineNumber, Cause: cause})
}
