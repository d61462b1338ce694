package cover

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io"
	"net/http"

	"github.com/kovidgoyal/imaging"

	"ropeline/server/internal/apierror"
	"ropeline/server/internal/openapi"
)

const (
	// maxPixelCount bounds the memory of decoding, which a file's size does not.
	maxPixelCount = 25_000_000
	maxDimension  = 1600
	jpegQuality   = 82
)

type imageFormat struct {
	decodeConfig func(io.Reader) (image.Config, error)
	decodeImage  func(io.Reader) (image.Image, error)
}

// PNG uses the standard decoder, because imaging would decode every frame of an animation.
var formatsByContentType = map[string]imageFormat{
	"image/jpeg": {jpeg.DecodeConfig, decodeJPEG},
	"image/png":  {png.DecodeConfig, png.Decode},
}

// convertPhoto returns a JPEG of at most maxDimension pixels a side. It holds only the pixels, and
// so none of the upload's metadata, such as its location.
func convertPhoto(content []byte) ([]byte, error) {
	photo, err := decodePhoto(content)
	if err != nil {
		return nil, err
	}
	photo = imaging.Fit(photo, maxDimension, maxDimension, imaging.Lanczos)
	var output bytes.Buffer
	err = jpeg.Encode(&output, imaging.PasteOntoBackground(photo, color.White), &jpeg.Options{Quality: jpegQuality})
	return output.Bytes(), err
}

func decodePhoto(content []byte) (image.Image, error) {
	contentType := http.DetectContentType(content)
	format, isSupported := formatsByContentType[contentType]
	if !isSupported {
		return nil, apierror.New(openapi.ErrorCodeInvalidFile, "file has type %s, expected image/jpeg or image/png", contentType)
	}
	config, err := format.decodeConfig(bytes.NewReader(content))
	if err != nil || config.Width == 0 || config.Height == 0 {
		return nil, apierror.New(openapi.ErrorCodeInvalidFile, "file has no valid %s header", contentType)
	}
	if config.Width*config.Height > maxPixelCount {
		return nil, apierror.New(openapi.ErrorCodeFileTooLarge, "image has %dx%d pixels, expected at most %d in total",
			config.Width, config.Height, maxPixelCount)
	}
	photo, err := format.decodeImage(bytes.NewReader(content))
	if err != nil {
		return nil, apierror.New(openapi.ErrorCodeInvalidFile, "file is not valid %s: %v", contentType, err)
	}
	return photo, nil
}

// decodeJPEG applies the EXIF orientation and the colour profile. GO_IMAGE rules out ImageMagick.
func decodeJPEG(reader io.Reader) (image.Image, error) {
	return imaging.Decode(reader, imaging.Backends(imaging.GO_IMAGE))
}
