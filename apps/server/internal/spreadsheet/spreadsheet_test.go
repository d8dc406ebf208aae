package spreadsheet_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/internal/spreadsheet"
)

func writeFile(t *testing.T, hasDecimalComma bool, cells ...spreadsheet.Cell) string {
	var output strings.Builder
	writer := spreadsheet.NewWriter(&output, spreadsheet.GetDialect(hasDecimalComma))
	require.NoError(t, writer.WriteRow(cells...))
	require.NoError(t, writer.Flush())
	return output.String()
}

func encodeRow(t *testing.T, hasDecimalComma bool, cells ...spreadsheet.Cell) string {
	return strings.TrimSuffix(strings.TrimPrefix(writeFile(t, hasDecimalComma, cells...), "\uFEFF"), "\r\n")
}

func TestFileHasAByteOrderMarkAndCRLF(t *testing.T) {
	require.Equal(t, "\uFEFF\"Écharpe\"\r\n", writeFile(t, false, spreadsheet.Text("Écharpe")))
}

func TestTextThatCouldStartAFormulaGetsAnApostrophe(t *testing.T) {
	for _, value := range []string{"=1+1", "+1", "-1", "@SUM(A1)", " =1", "\t=1", "\r\n=1", "\u200B=1", "＝1"} {
		require.Equal(t, `"'`+value+`"`, encodeRow(t, false, spreadsheet.Text(value)))
	}
}

func TestOperatorInsideTextIsUnchanged(t *testing.T) {
	require.Equal(t, `"a;=1+1"`, encodeRow(t, false, spreadsheet.Text("a;=1+1")))
}

func TestQuotesAndLineBreaksStayInOneCell(t *testing.T) {
	require.Equal(t, "\"a \"\"b\"\",\nc\"", encodeRow(t, false, spreadsheet.Text("a \"b\",\nc")))
}

func TestNumbersAndEmptyCellsAreUnquoted(t *testing.T) {
	require.Equal(t, "1000000000000,,12.50", encodeRow(t, false, spreadsheet.Number(1e12), spreadsheet.Cell{}, spreadsheet.Decimal("12.50")))
}

func TestDecimalCommaDialectSeparatesCellsWithSemicolons(t *testing.T) {
	require.Equal(t, `"1.5";1,5`, encodeRow(t, true, spreadsheet.Text("1.5"), spreadsheet.Number(1.5)))
}

func TestTimestampIsInUTC(t *testing.T) {
	value := time.Date(2027, 3, 1, 0, 30, 0, 0, time.FixedZone("CET", 3600))

	require.Equal(t, `"2027-02-28 23:30:00"`, encodeRow(t, false, spreadsheet.Timestamp(value)))
}
