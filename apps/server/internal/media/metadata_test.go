package media_test

import (
	"bytes"
	"encoding/binary"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/media"
	"awning/test/mediafile"
)

const (
	location = "+48.8577+002.2950/"
	xmpUUID  = "\xBE\x7A\xCF\xCB\x97\xA9\x42\xE8\x9C\x71\x99\x94\x91\xE3\xAF\xAC"
)

// inMemoryFile panics on a write past its end.
type inMemoryFile []byte

func (f inMemoryFile) ReadAt(buffer []byte, offset int64) (int, error) {
	return bytes.NewReader(f).ReadAt(buffer, offset)
}

func (f inMemoryFile) WriteAt(buffer []byte, offset int64) (int, error) {
	return copy(f[offset:][:len(buffer)], buffer), nil
}

func eraseMetadata(t *testing.T, content []byte) []byte {
	file := inMemoryFile(slices.Clone(content))
	require.NoError(t, media.EraseVideoMetadata(file, int64(len(file)), inspectBytes(t, content).Mime))
	return file
}

func buildBox(boxType, payload string) string {
	return string(binary.BigEndian.AppendUint32(nil, uint32(8+len(payload)))) + boxType + payload
}

// insertBox appends box to the last of parentTypes, which lists nested boxes from the outermost.
func insertBox(content []byte, box string, parentTypes ...string) []byte {
	end := len(content)
	for _, parentType := range parentTypes {
		offset := bytes.Index(content, []byte(parentType)) - 4
		size := binary.BigEndian.Uint32(content[offset:])
		binary.BigEndian.PutUint32(content[offset:], size+uint32(len(box)))
		end = offset + int(size)
	}
	return slices.Insert(content, end, []byte(box)...)
}

func TestLocationIsErased(t *testing.T) {
	userData := buildBox("udta", buildBox("\xA9xyz", location))
	appleKeys := buildBox("meta", buildBox("keys", "com.apple.quicktime.location.ISO6709")+buildBox("ilst", location))
	for name, content := range map[string][]byte{
		"©xyz":                 insertBox(mediafile.Read("video.mp4"), userData, "moov"),
		"loci of a track":      insertBox(mediafile.Read("video.mp4"), buildBox("udta", buildBox("loci", location)), "moov", "trak"),
		"Apple's keys":         insertBox(mediafile.Read("portrait.mov"), appleKeys, "moov"),
		"XMP after the header": insertBox(mediafile.Read("video.mp4"), buildBox("uuid", xmpUUID+location)),
		"a fragmented video":   insertBox(mediafile.Read("fragmented.mp4"), userData, "moov"),
		"before a trailer":     append(insertBox(mediafile.Read("video.mp4"), userData, "moov"), "vendor trailer"...),
		"a box of 100 KB":      insertBox(mediafile.Read("video.mp4"), buildBox("udta", strings.Repeat(" ", 100_000)+location), "moov"),
	} {
		t.Run(name, func(t *testing.T) {
			require.False(t, bytes.Contains(eraseMetadata(t, content), []byte(location)))
		})
	}
}

func TestErasingMetadataKeepsTheSamplesAndTracks(t *testing.T) {
	content := mediafile.Read("located.mov")
	metadataOffset := bytes.Index(content, []byte("udta"))

	require.Equal(t, content[:metadataOffset], eraseMetadata(t, content)[:metadataOffset])
}

func TestErasingMetadataLeavesOtherFilesUnchanged(t *testing.T) {
	for name, content := range map[string][]byte{
		"audio":      mediafile.Read("voice.m4a"),
		"photo":      mediafile.Read("photo.jpg"),
		"Canon RAW":  bytes.Replace(mediafile.Read("video.mp4"), []byte("ftypisom"), []byte("ftypcrx "), 1),
		"HEIF burst": bytes.Replace(mediafile.Read("video.mp4"), []byte("ftypisom"), []byte("ftypmsf1"), 1),
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, content, eraseMetadata(t, content))
		})
	}
}

func FuzzEraseVideoMetadata(f *testing.F) {
	for _, fileName := range []string{"video.mp4", "located.mov", "fragmented.mp4"} {
		f.Add(mediafile.Read(fileName))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		require.Equal(t, inspectBytes(t, content), inspectBytes(t, eraseMetadata(t, content)))
	})
}
