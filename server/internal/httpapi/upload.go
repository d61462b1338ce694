package httpapi

import (
	"io"
	"mime/multipart"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

const maxUploadBytes = 20 << 20

// readUploadedFile returns the content of the multipart part named "file".
func readUploadedFile(body *multipart.Reader) ([]byte, error) {
	for {
		part, err := body.NextPart()
		if err != nil {
			return nil, apierror.New(openapi.ErrorCodeMalformedRequest, `multipart body has no part named "file"`)
		}
		if part.FormName() != "file" {
			continue
		}
		content, err := io.ReadAll(io.LimitReader(part, maxUploadBytes+1))
		if err != nil {
			return nil, apierror.New(openapi.ErrorCodeMalformedRequest, `multipart part "file" is incomplete`)
		}
		if len(content) > maxUploadBytes {
			return nil, apierror.New(openapi.ErrorCodeFileTooLarge, "file exceeds the limit of %d MB", maxUploadBytes>>20)
		}
		return content, nil
	}
}
