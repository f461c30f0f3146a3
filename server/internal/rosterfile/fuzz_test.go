package rosterfile_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"shiftmark/server/internal/rosterfile"
)

// requireStorableResult checks that content is refused, or that its valid rows satisfy the constraints of the table.
func requireStorableResult(t *testing.T, content []byte) {
	rows, err := rosterfile.Parse(content)
	require.Equal(t, err != nil, len(rows) == 0)
	emails := map[string]bool{}
	for _, row := range rows {
		if row.Problem != nil {
			continue
		}
		for _, value := range []string{row.FullName, row.Email, row.EmployeeNo} {
			require.True(t, value != "" && utf8.ValidString(value) && !strings.ContainsRune(value, 0), "value %q", value)
		}
		require.False(t, emails[row.Email], "repeated address %q", row.Email)
		emails[row.Email] = true
	}
}

func FuzzParse(f *testing.F) {
	f.Add([]byte(cleanFile))
	f.Add([]byte("\uFEFFStaff\r\nAd;Soyad;E-posta;Sicil no\r\n\"A\r\nB\";C;a@b.c;=\"0042\"\r\n"))
	f.Add([]byte("\xFF\xFEI\x00D\x00\t\x00"))
	f.Fuzz(requireStorableResult)
}

// FuzzParseWorkbookPart replaces one XML part of a workbook, since a mutated archive rarely passes the ZIP reader.
func FuzzParseWorkbookPart(f *testing.F) {
	content := encodeWorkbook(f, buildWorkbook(f, append(cleanSheet, []any{"Ana", "ana@example.com", 42})))
	source, err := zip.NewReader(strings.NewReader(content), int64(len(content)))
	require.NoError(f, err)
	partNames := []string{"xl/worksheets/sheet1.xml", "xl/sharedStrings.xml", "xl/styles.xml", "xl/workbook.xml"}
	for index, name := range partNames {
		part, err := fs.ReadFile(source, name)
		require.NoError(f, err)
		f.Add(uint8(index), part)
	}

	f.Fuzz(func(t *testing.T, partIndex uint8, part []byte) {
		partName := partNames[int(partIndex)%len(partNames)]
		var mutated bytes.Buffer
		archive := zip.NewWriter(&mutated)
		for _, file := range source.File {
			if file.Name != partName {
				require.NoError(t, archive.Copy(file))
			}
		}
		writer, err := archive.CreateHeader(&zip.FileHeader{Name: partName, Method: zip.Store})
		require.NoError(t, err)
		_, err = writer.Write(part)
		require.NoError(t, err)
		require.NoError(t, archive.Close())

		requireStorableResult(t, mutated.Bytes())
	})
}
