package importer

import (
	"context"
	"errors"
	"fmt"
	"io"
	"runtime"
	"strings"

	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"
)

// sourceRow is one line while it is converted to the values of the staged table.
type sourceRow struct {
	record
	fileImport *fileImport
	legacyID   string
	// values is nil for a line that is left out.
	values []any
	// problems may be present beside values, such as for a missing avatar.
	problems []error
}

// systemError is a failure of the database or the file store. Unlike a fault in a row, it ends the import.
type systemError struct{ error }

// stageRows streams the file into the temporary table staged.
func (f *fileImport) stageRows(ctx context.Context) error {
	source, err := f.Archive.Open(f.summary.FileName)
	if err != nil {
		return err
	}
	defer source.Close()
	info, err := source.Stat()
	if err != nil {
		return err
	}
	columnNames, err := f.createStagedTable(ctx)
	if err != nil {
		return err
	}
	reader := newLineReader(io.TeeReader(source, f.TrackProgress(f.summary.FileName, info.Size())))
	// PostgreSQL copies one batch while the next is converted.
	convertedBatches := make(chan [][]any)
	group, groupCtx := errgroup.WithContext(ctx)
	group.Go(func() error {
		defer close(convertedBatches)
		return f.convertLines(groupCtx, reader, convertedBatches)
	})
	group.Go(func() error {
		for rowValues := range convertedBatches {
			if _, err := f.tx.CopyFrom(ctx, pgx.Identifier{"staged"}, columnNames, pgx.CopyFromRows(rowValues)); err != nil {
				return fmt.Errorf("copy %d rows: %w", len(rowValues), err)
			}
		}
		return nil
	})
	return group.Wait()
}

func (f *fileImport) convertLines(ctx context.Context, reader *lineReader, convertedBatches chan<- [][]any) error {
	for {
		batch, err := reader.readBatch()
		if err != nil || len(batch) == 0 {
			return err
		}
		rowValues, err := f.convertBatch(ctx, batch)
		if err != nil {
			return err
		}
		select {
		case convertedBatches <- rowValues:
		case <-ctx.Done():
			return ctx.Err()
		}
	}
}

func (f *fileImport) createStagedTable(ctx context.Context) (columnNames []string, err error) {
	columnNames = []string{"line_number", "legacy_id"}
	definitions := []string{"line_number integer", `legacy_id text COLLATE "C"`}
	for _, column := range f.file.columns {
		columnNames = append(columnNames, column.getSQLName())
		definitions = append(definitions, column.getSQLName()+" "+column.sqlType)
	}
	_, err = f.tx.Exec(ctx, "CREATE TEMPORARY TABLE staged ("+strings.Join(definitions, ", ")+")")
	return columnNames, err
}

// convertBatch converts lines on all cores, since passwords, images and search terms are CPU-bound.
func (f *fileImport) convertBatch(ctx context.Context, batch []line) ([][]any, error) {
	rows := make([]sourceRow, len(batch))
	group, groupCtx := errgroup.WithContext(ctx)
	workerCount := runtime.GOMAXPROCS(0)
	for firstIndex := range workerCount {
		group.Go(func() error {
			for index := firstIndex; index < len(batch) && groupCtx.Err() == nil; index += workerCount {
				rows[index].fileImport = f
				err := rows[index].convertLine(groupCtx, batch[index])
				if _, isFatal := errors.AsType[systemError](err); isFatal {
					return fmt.Errorf("line %d: %w", batch[index].number, err)
				}
				if err != nil {
					rows[index].problems = []error{err}
				}
			}
			return ctx.Err()
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}

	f.summary.RowCount += len(batch)
	var rowValues [][]any
	for index, row := range rows {
		for _, problem := range row.problems {
			f.reportLine(batch[index].number, problem.Error())
		}
		if row.values != nil {
			rowValues = append(rowValues, row.values)
		}
	}
	return rowValues, nil
}

func (r *sourceRow) convertLine(ctx context.Context, source line) (err error) {
	if r.record, err = parseRecord(source.content); err != nil {
		return err
	}
	if r.legacyID, err = r.fileImport.file.readLegacyID(r.record); err != nil {
		return err
	}
	values := []any{source.number, r.legacyID}
	for _, column := range r.fileImport.file.columns {
		value, err := column.readValue(ctx, r)
		if err != nil {
			return err
		}
		values = append(values, value)
	}
	r.values = values
	return nil
}
