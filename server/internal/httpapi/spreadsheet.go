package httpapi

import (
	"context"

	"ropeline/server/internal/openapi"
)

func (h *handlers) ParseSpreadsheet(ctx context.Context, request openapi.ParseSpreadsheetRequestObject) (openapi.ParseSpreadsheetResponseObject, error) {
	content, err := readUploadedFile(request.Body)
	if err != nil {
		return nil, err
	}
	rows, err := h.spreadsheets.ParseFile(ctx, getActor(ctx), request.EventID, content, request.Params.Sheet)
	return openapi.ParseSpreadsheet200JSONResponse(rows), err
}

func (h *handlers) ImportGuests(ctx context.Context, request openapi.ImportGuestsRequestObject) (openapi.ImportGuestsResponseObject, error) {
	createdCount, err := h.guests.ImportGuests(ctx, getActor(ctx), request.EventID, request.Body.Guests)
	return openapi.ImportGuests200JSONResponse{CreatedCount: createdCount}, err
}

func (h *handlers) ExportGuests(ctx context.Context, request openapi.ExportGuestsRequestObject) (openapi.ExportGuestsResponseObject, error) {
	content, err := h.spreadsheets.ExportGuests(ctx, getActor(ctx), request.EventID, request.Params.Format)
	if request.Params.Format == openapi.ExportFormatXlsx {
		return openapi.ExportGuests200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: content}, err
	}
	return openapi.ExportGuests200TextCsvResponse{Body: content}, err
}
