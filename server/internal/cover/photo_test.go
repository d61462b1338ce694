package cover

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/gif"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// clockwiseEXIF is a big-endian TIFF directory with one entry: orientation 6, rotate 90° clockwise.
const clockwiseEXIF = "MM\x00\x2a\x00\x00\x00\x08\x00\x01" + "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + "\x00\x00\x00\x00"

// buildJPEG returns a photo whose left half is white and whose right half is black.
func buildJPEG(t *testing.T, width, height int) []byte {
	photo := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(photo, image.Rect(0, 0, width/2, height), image.White, image.Point{}, draw.Src)
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, photo, nil))
	return content.Bytes()
}

// insertEXIF adds an APP1 segment after the start-of-image marker.
func insertEXIF(content []byte, exif string) []byte {
	payload := []byte("Exif\x00\x00" + exif)
	header := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(payload)+2))
	return slices.Concat(content[:2], header, payload, content[2:])
}

func convertAndDecode(t *testing.T, content []byte) image.Image {
	t.Helper()
	converted, err := convertPhoto(content)
	require.NoError(t, err)
	photo, err := jpeg.Decode(bytes.NewReader(converted))
	require.NoError(t, err)
	return photo
}

func getLuminance(photo image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(photo.At(x, y)).(color.Gray).Y
}

func TestPhotoIsDownsizedInProportionAndNeverEnlarged(t *testing.T) {
	expectedSizes := map[image.Point]image.Point{
		image.Pt(3200, 400): image.Pt(1600, 200),
		image.Pt(400, 2000): image.Pt(320, 1600),
		image.Pt(9000, 1):   image.Pt(1600, 1),
		image.Pt(40, 20):    image.Pt(40, 20),
	}
	for size, expected := range expectedSizes {
		assert.Equal(t, expected, convertAndDecode(t, buildJPEG(t, size.X, size.Y)).Bounds().Size())
	}
}

func TestEXIFOrientationIsApplied(t *testing.T) {
	photo := convertAndDecode(t, insertEXIF(buildJPEG(t, 64, 32), clockwiseEXIF))

	require.Equal(t, image.Pt(32, 64), photo.Bounds().Size())
	assert.Greater(t, getLuminance(photo, 16, 8), getLuminance(photo, 16, 56), "the left half must become the top half")
}

func TestMetadataIsDropped(t *testing.T) {
	converted, err := convertPhoto(insertEXIF(buildJPEG(t, 64, 32), clockwiseEXIF+"52.5200N 13.4050E"))

	require.NoError(t, err)
	assert.NotContains(t, string(converted), "Exif")
	assert.NotContains(t, string(converted), "52.5200N")
}

func TestTransparencyBecomesWhite(t *testing.T) {
	bounds := image.Rect(0, 0, 8, 8)
	for _, photo := range []image.Image{image.NewNRGBA(bounds), image.NewNRGBA64(bounds), image.NewPaletted(bounds, color.Palette{color.Transparent})} {
		var content bytes.Buffer
		require.NoError(t, png.Encode(&content, photo))

		assert.EqualValues(t, 255, getLuminance(convertAndDecode(t, content.Bytes()), 4, 4), "%T", photo)
	}
}

func TestFileThatIsNotACompleteJPEGOrPNGIsRefused(t *testing.T) {
	var animation bytes.Buffer
	require.NoError(t, gif.Encode(&animation, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	photo := buildJPEG(t, 640, 480)

	for name, content := range map[string][]byte{"empty": nil, "GIF": animation.Bytes(), "header": photo[:20], "truncated": photo[:len(photo)/2]} {
		_, err := convertPhoto(content)
		assert.ErrorContains(t, err, "invalid_file", name)
	}
}

func TestPixelCountIsCheckedBeforeDecoding(t *testing.T) {
	content := buildJPEG(t, 8, 8)
	// The height and the width start five bytes into the start-of-frame segment.
	dimensions := content[bytes.Index(content, []byte{0xff, 0xc0})+5:]
	binary.BigEndian.PutUint16(dimensions, 5000)
	binary.BigEndian.PutUint16(dimensions[2:], 5001)

	_, err := convertPhoto(content)

	assert.ErrorContains(t, err, "file_too_large")
}
