package httpapi

import (
	"bytes"
	"context"

	"ropeline/server/internal/openapi"
)

// A new photo gets a new id. "private" keeps a removed photo out of shared caches.
const coverCacheControl = "private, max-age=31536000, immutable"

func (h *handlers) UploadCover(ctx context.Context, request openapi.UploadCoverRequestObject) (openapi.UploadCoverResponseObject, error) {
	content, err := readUploadedFile(request.Body)
	if err != nil {
		return nil, err
	}
	if err := h.covers.UploadCover(ctx, getActor(ctx), request.EventID, content); err != nil {
		return nil, err
	}
	event, err := h.events.GetEvent(ctx, getActor(ctx), request.EventID)
	return openapi.UploadCover200JSONResponse(event), err
}

func (h *handlers) DeleteCover(ctx context.Context, request openapi.DeleteCoverRequestObject) (openapi.DeleteCoverResponseObject, error) {
	return openapi.DeleteCover204Response{}, h.covers.DeleteCover(ctx, getActor(ctx), request.EventID)
}

func (h *handlers) GetCover(ctx context.Context, request openapi.GetCoverRequestObject) (openapi.GetCoverResponseObject, error) {
	photo, err := h.covers.GetCover(ctx, request.CoverID)
	return openapi.GetCover200ImageJpegResponse{
		Body:          bytes.NewReader(photo),
		ContentLength: int64(len(photo)),
		Headers:       openapi.GetCover200ResponseHeaders{CacheControl: coverCacheControl},
	}, err
}
