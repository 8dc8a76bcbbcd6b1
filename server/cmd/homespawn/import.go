package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"text/tabwriter"
	"time"
	_ "time/tzdata" // --time-zone must work in a container without a zone database.

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/schollz/progressbar/v3"
	"github.com/spf13/cobra"

	"homespawn/internal/config"
	"homespawn/internal/filestore"
	"homespawn/internal/importer"
)

type importFlags struct {
	timeZoneName string
	isDryRun     bool
}

func newImportCommand() *cobra.Command {
	var flags importFlags
	command := &cobra.Command{
		Use:   "import <directory>",
		Short: "Import the old site's archive, or what is new in it",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return runWithPool(command.Context(), func(ctx context.Context, pool *pgxpool.Pool) error {
				return importDirectory(ctx, pool, arguments[0], flags)
			})
		},
	}
	command.Flags().StringVar(&flags.timeZoneName, "time-zone", "", "IANA zone of the times without an offset, such as Europe/Prague")
	command.Flags().BoolVar(&flags.isDryRun, "dry-run", false, "report what would be imported, and store nothing")
	return command
}

func importDirectory(ctx context.Context, pool *pgxpool.Pool, directory string, flags importFlags) error {
	// A Root does not follow symbolic links out of the directory.
	root, err := os.OpenRoot(directory)
	if err != nil {
		return err
	}
	defer root.Close()
	var display progressDisplay
	archiveImporter := importer.Importer{
		Pool: pool, Archive: root.FS(), IsDryRun: flags.isDryRun, ReportProblem: display.printProblem, TrackProgress: display.startBar,
	}
	if flags.timeZoneName != "" {
		if archiveImporter.TimeZone, err = time.LoadLocation(flags.timeZoneName); err != nil {
			return fmt.Errorf("--time-zone: %w", err)
		}
	}
	storage, err := env.ParseAs[config.Storage]()
	if err != nil {
		return err
	}
	if archiveImporter.FileStore, err = filestore.New(storage); err != nil {
		return err
	}
	summaries, err := archiveImporter.ImportArchive(ctx)
	if err != nil {
		return err
	}
	return printSummaries(summaries, flags.isDryRun)
}

// printSummaries returns an error when any file had a problem, so that the exit status is not zero.
func printSummaries(summaries []importer.FileSummary, isDryRun bool) error {
	table := tabwriter.NewWriter(os.Stdout, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "File\tRows\tNew\tProblems")
	var problemCount int
	for _, summary := range summaries {
		fmt.Fprintf(table, "%s\t%d\t%d\t%d\n", summary.FileName, summary.RowCount, summary.NewRowCount, summary.ProblemCount)
		problemCount += summary.ProblemCount
	}
	if isDryRun {
		fmt.Fprintln(table, "Dry run: nothing was stored.")
	}
	if err := table.Flush(); err != nil || problemCount == 0 {
		return err
	}
	return fmt.Errorf("problems in the archive: %d; each is listed above with its file and line", problemCount)
}

// progressDisplay draws the current file's progress bar on standard error, with problems on their own lines.
type progressDisplay struct {
	bar *progressbar.ProgressBar
}

func (d *progressDisplay) startBar(fileName string, byteCount int64) io.Writer {
	// The library refuses a maximum of 0.
	d.bar = progressbar.DefaultBytes(max(byteCount, 1), fileName)
	return d.bar
}

func (d *progressDisplay) printProblem(problem importer.Problem) {
	if !d.bar.IsFinished() {
		_ = d.bar.Clear()
	}
	fmt.Fprintln(os.Stderr, problem)
}
