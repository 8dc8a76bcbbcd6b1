package importer

import (
	"context"
	"embed"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"homespawn/internal/database"
)

// scripts read temporary tables, which sqlc cannot type.
//
//go:embed scripts/*.sql
var scripts embed.FS

func executeScript(ctx context.Context, db database.Executor, scriptName string) error {
	script, err := scripts.ReadFile("scripts/" + scriptName)
	if err != nil {
		return err
	}
	if _, err := db.Exec(ctx, string(script)); err != nil {
		return fmt.Errorf("execute %s: %w", scriptName, err)
	}
	return nil
}

// rejectRows reports and removes the staged rows that repeat an id, refer to an unknown row, or break a rule of the file.
func (f *fileImport) rejectRows(ctx context.Context) error {
	if _, err := f.tx.Exec(ctx, "ANALYZE staged"); err != nil {
		return err
	}
	var rejections []string
	for _, column := range f.file.columns {
		if column.referencedFileName != "" {
			rejections = append(rejections, fmt.Sprintf(`
				SELECT line_number, '%[1]s ' || %[2]s || ' is not an imported id of %[3]s.jsonl' FROM staged
				WHERE %[2]s IS NOT NULL AND NOT EXISTS (SELECT FROM imported_ids WHERE file_name = '%[3]s' AND legacy_id = staged.%[2]s)`,
				column.fieldName, column.getSQLName(), column.referencedFileName))
		}
	}
	rejections = append(rejections, `
		SELECT line_number, 'duplicate id ' || legacy_id || ', first used on line ' || first_line_number
		FROM (SELECT line_number, legacy_id, min(line_number) OVER (PARTITION BY legacy_id) AS first_line_number FROM staged) numbered
		WHERE line_number > first_line_number`)
	for _, query := range append(rejections, f.file.rejections...) {
		if err := f.applyRejection(ctx, query); err != nil {
			return fmt.Errorf("reject rows: %w", err)
		}
	}
	return nil
}

func (f *fileImport) applyRejection(ctx context.Context, query string) error {
	rows, err := f.tx.Query(ctx, `
		WITH rejected (line_number, cause) AS (`+query+`),
		     removed AS (DELETE FROM staged WHERE line_number IN (SELECT line_number FROM rejected))
		SELECT * FROM rejected ORDER BY line_number`, pgx.QueryExecModeExec)
	if err != nil {
		return err
	}
	var lineNumber int
	var cause string
	_, err = pgx.ForEachRow(rows, []any{&lineNumber, &cause}, func() error {
		f.reportLine(lineNumber, cause)
		return nil
	})
	return err
}

// recordRows assigns IDs to the rows that no earlier import had, and exposes them as the view new_rows.
func (f *fileImport) recordRows(ctx context.Context) error {
	idTimeExpression := "'epoch'::timestamptz"
	if index := slices.IndexFunc(f.file.columns, func(c column) bool { return c.sqlType == "timestamptz" }); index >= 0 {
		idTimeExpression = f.file.columns[index].getSQLName()
	}
	err := f.tx.QueryRow(ctx, "SELECT pg_temp.record_new_rows($1, $2)", f.file.name, idTimeExpression).Scan(&f.summary.NewRowCount)
	if err != nil {
		return fmt.Errorf("record new rows: %w", err)
	}
	for _, column := range f.file.columns {
		if !column.isAuthor {
			continue
		}
		if _, err := f.tx.Exec(ctx, "CALL pg_temp.create_former_members($1)", column.getSQLName()); err != nil {
			return fmt.Errorf("create former members for %s: %w", column.fieldName, err)
		}
	}
	return nil
}

// mergeRows runs the file's own script, which writes the application's tables.
func (f *fileImport) mergeRows(ctx context.Context) error {
	if err := executeScript(ctx, f.tx, f.file.name+".sql"); err != nil {
		return err
	}
	_, err := f.tx.Exec(ctx, "DROP TABLE staged, new_ids CASCADE")
	return err
}
