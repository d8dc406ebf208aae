package media_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"io"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/media"
	"awning/test/mediafile"
)

func inspectBytes(t *testing.T, content []byte) media.Info {
	info, err := media.Inspect(t.Context(), io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content))))
	require.NoError(t, err)
	return info
}

func decodeThumbnail(t *testing.T, info media.Info) image.Image {
	thumbnail, err := jpeg.Decode(bytes.NewReader(info.Thumbnail))
	require.NoError(t, err)
	return thumbnail
}

func encodePNG(t *testing.T, picture image.Image) []byte {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, picture))
	return content.Bytes()
}

func getGrayLevel(picture image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(picture.At(x, y)).(color.Gray).Y
}

// encodeRotatedJPEG returns a 400×300 JPEG with a white left half and EXIF orientation 6, a clockwise quarter turn.
func encodeRotatedJPEG(t *testing.T) []byte {
	picture := image.NewGray(image.Rect(0, 0, 400, 300))
	draw.Draw(picture, image.Rect(0, 0, 200, 300), image.White, image.Point{}, draw.Src)
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, picture, nil))
	exifSegment := []byte("\xFF\xE1\x00\x22Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00")
	return slices.Insert(content.Bytes(), 2, exifSegment...)
}

func TestPhotoWithExifOrientationHasUprightDimensions(t *testing.T) {
	info := inspectBytes(t, encodeRotatedJPEG(t))

	require.Equal(t, image.Pt(300, 400), image.Pt(*info.Width, *info.Height))
}

func TestPhotoWithExifOrientationHasAnUprightThumbnail(t *testing.T) {
	thumbnail := decodeThumbnail(t, inspectBytes(t, encodeRotatedJPEG(t)))

	require.Equal(t, image.Pt(300, 400), thumbnail.Bounds().Size())
	require.Greater(t, getGrayLevel(thumbnail, 150, 50), getGrayLevel(thumbnail, 150, 350))
}

func TestThumbnailOfATransparentImageIsWhite(t *testing.T) {
	info := inspectBytes(t, encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 16, 16))))

	require.EqualValues(t, 255, getGrayLevel(decodeThumbnail(t, info), 8, 8))
}

func TestImageAbove25MegapixelsIsAPlainFile(t *testing.T) {
	content := mediafile.Read("photo.jpg")
	frameHeaderOffset := bytes.Index(content, []byte{0xFF, 0xC0})
	binary.BigEndian.PutUint16(content[frameHeaderOffset+5:], 5001)
	binary.BigEndian.PutUint16(content[frameHeaderOffset+7:], 5000)

	require.Equal(t, media.Info{Kind: api.AttachmentKindFile, Mime: "image/jpeg"}, inspectBytes(t, content))
}

func TestMovieHeadersDecideKindSizeAndDuration(t *testing.T) {
	expectedByFileName := map[string]media.Info{
		"video.mp4":      {Kind: api.AttachmentKindVideo, Mime: "video/mp4", Width: new(64), Height: new(48), Duration: 3 * time.Second},
		"portrait.mov":   {Kind: api.AttachmentKindVideo, Mime: "video/quicktime", Width: new(48), Height: new(64), Duration: 3 * time.Second},
		"voice.m4a":      {Kind: api.AttachmentKindVoice, Mime: "audio/mp4", Duration: 3 * time.Second},
		"voice-300s.mp4": {Kind: api.AttachmentKindVoice, Mime: "audio/mp4", Duration: 300 * time.Second},
		"fragmented.mp4": {Kind: api.AttachmentKindFile, Mime: "video/mp4"},
	}
	for fileName, expected := range expectedByFileName {
		t.Run(fileName, func(t *testing.T) {
			actual := inspectBytes(t, mediafile.Read(fileName))

			actual.Duration = actual.Duration.Round(time.Second)
			require.Equal(t, expected, actual)
		})
	}
}

func TestTrackLongerThanTheMovieHeaderDecidesTheDuration(t *testing.T) {
	content := mediafile.Read("video-62s.mp4")
	const durationFieldOffset = 20
	binary.BigEndian.PutUint32(content[bytes.Index(content, []byte("mvhd"))+durationFieldOffset:], 1000)

	require.Equal(t, 62*time.Second, inspectBytes(t, content).Duration)
}

func TestVideoWithATrailerThatIsNotABoxIsAVideo(t *testing.T) {
	require.Equal(t, api.AttachmentKindVideo, inspectBytes(t, append(mediafile.Read("video.mp4"), "vendor trailer"...)).Kind)
}

func TestTruncatedVideoIsAPlainFile(t *testing.T) {
	content := mediafile.Read("video.mp4")

	require.Equal(t, api.AttachmentKindFile, inspectBytes(t, content[:len(content)-200]).Kind)
}

func FuzzInspectMovie(f *testing.F) {
	for _, fileName := range []string{"video.mp4", "portrait.mov", "voice.m4a", "fragmented.mp4"} {
		f.Add(mediafile.Read(fileName))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		info := inspectBytes(t, content)

		isTimed := info.Kind == api.AttachmentKindVideo || info.Kind == api.AttachmentKindVoice
		require.GreaterOrEqual(t, info.Duration, time.Duration(0))
		require.True(t, isTimed || info.Duration == 0)
		require.True(t, info.Width == nil || *info.Width > 0 && *info.Height > 0)
	})
}
