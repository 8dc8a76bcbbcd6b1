package main

import (
	"context"
	"fmt"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"homespawn/internal/filestore"
	"homespawn/internal/markup"
	"homespawn/internal/tokenizer"
)

// loadSeed inserts the seed's rows, stores the files that they refer to, and indexes them for search.
func loadSeed(ctx context.Context, tx pgx.Tx, fileStore filestore.Store) error {
	if err := insertSeedRows(ctx, tx); err != nil {
		return err
	}
	if err := storeSeedMedia(ctx, tx, fileStore); err != nil {
		return err
	}
	if err := indexSearchTexts(ctx, tx); err != nil {
		return fmt.Errorf("index seed.search_texts: %w", err)
	}
	_, err := tx.Exec(ctx, "DROP SCHEMA seed CASCADE; ANALYZE")
	return err
}

// insertSeedRows runs functions.sql and then the numbered SQL files in order.
func insertSeedRows(ctx context.Context, tx pgx.Tx) error {
	numberedPaths, err := filepath.Glob(filepath.Join(seedDirectory, "[0-9]*.sql"))
	if err != nil {
		return err
	}
	for _, path := range append([]string{filepath.Join(seedDirectory, "functions.sql")}, numberedPaths...) {
		if err := executeFile(ctx, tx, path); err != nil {
			return err
		}
	}
	return nil
}

func executeFile(ctx context.Context, tx pgx.Tx, path string) error {
	statements, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, string(statements)); err != nil {
		return fmt.Errorf("execute %s: %w", path, err)
	}
	return nil
}

// indexSearchTexts fills search_vector for the rows listed in seed.search_texts, since the tokenizer is in Go.
func indexSearchTexts(ctx context.Context, tx pgx.Tx) error {
	rows, err := tx.Query(ctx, "SELECT table_name, id, text FROM seed.search_texts")
	if err != nil {
		return err
	}
	var batch pgx.Batch
	var tableName, text string
	var id uuid.UUID
	_, err = pgx.ForEachRow(rows, []any{&tableName, &id, &text}, func() error {
		statement := "UPDATE " + pgx.Identifier{tableName}.Sanitize() + " SET search_vector = array_to_tsvector($1) WHERE id = $2"
		batch.Queue(statement, tokenizer.ListIndexTerms(markup.Parse(text).PlainText()), id)
		return nil
	})
	if err != nil {
		return err
	}
	return tx.SendBatch(ctx, &batch).Close()
}
