package spreadsheet

import (
	"bytes"
	"errors"
	"strconv"

	"github.com/xuri/excelize/v2"
)

const exportSheetName = "Guests"

func writeXLSX(columns []column, rows [][]any) (content *bytes.Buffer, err error) {
	workbook := excelize.NewFile()
	defer func() { err = errors.Join(err, workbook.Close()) }()

	if err := workbook.SetSheetName(workbook.GetSheetName(0), exportSheetName); err != nil {
		return nil, err
	}
	writer, err := workbook.NewStreamWriter(exportSheetName)
	if err != nil {
		return nil, err
	}
	if err := formatColumns(workbook, writer, columns); err != nil {
		return nil, err
	}
	if err := writeHeader(workbook, writer, columns); err != nil {
		return nil, err
	}
	for index, row := range rows {
		if err := writer.SetRow("A"+strconv.Itoa(index+2), row); err != nil {
			return nil, err
		}
	}
	if err := writer.Flush(); err != nil {
		return nil, err
	}
	return workbook.WriteToBuffer()
}

func formatColumns(workbook *excelize.File, writer *excelize.StreamWriter, columns []column) error {
	for index, column := range columns {
		styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &column.numberFormat})
		if err != nil {
			return err
		}
		number := index + 1
		if err := errors.Join(writer.SetColStyle(number, number, styleID), writer.SetColWidth(number, number, column.width)); err != nil {
			return err
		}
	}
	return nil
}

func writeHeader(workbook *excelize.File, writer *excelize.StreamWriter, columns []column) error {
	styleID, err := workbook.NewStyle(&excelize.Style{
		Font: &excelize.Font{Bold: true},
		Fill: excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"FFEEDF"}},
	})
	if err != nil {
		return err
	}
	if err := writer.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	header := make([]any, len(columns))
	for index, column := range columns {
		header[index] = excelize.Cell{StyleID: styleID, Value: column.title}
	}
	return writer.SetRow("A1", header)
}
