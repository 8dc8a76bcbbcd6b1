package importer

import (
	"bytes"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

// FuzzReadArchive checks that whatever the reader accepts is a value that PostgreSQL can store.
func FuzzReadArchive(f *testing.F) {
	f.Add([]byte("\ufeff" + `{"id":1,"sectionId":"a","authorId":null,"title":"Ž\ud800","createdAt":"2004-10-31 02:30:00","locked":1}` + "\r\n\n[]"))
	run := &fileImport{Importer: &Importer{TimeZone: time.UTC}, file: topicsFile}
	f.Fuzz(func(t *testing.T, content []byte) {
		batch, err := newLineReader(bytes.NewReader(content)).readBatch()
		require.NoError(t, err)
		for _, source := range batch {
			row := sourceRow{fileImport: run}
			err := row.convertLine(t.Context(), source)
			require.Equal(t, err == nil, row.values != nil)
			for _, value := range row.values {
				if text, isText := value.(string); isText {
					require.True(t, utf8.ValidString(text))
					require.NotContains(t, text, "\x00")
				}
			}
		}
	})
}
