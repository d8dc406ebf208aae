package media

import (
	"io"
	"slices"

	"github.com/abema/go-mp4"
)

const (
	// boxTypeOffset is the position of a box's type, after its 32-bit size.
	boxTypeOffset = 4
	// majorBrandOffset is the position of the brand in the ftyp box that starts a file.
	majorBrandOffset = 8
	// canonRawBrand marks a CR3 photo, which has the structure of a video.
	canonRawBrand = "crx "
	// xmpUUID starts the payload of a uuid box that holds XMP.
	xmpUUID = "\xBE\x7A\xCF\xCB\x97\xA9\x42\xE8\x9C\x71\x99\x94\x91\xE3\xAF\xAC"
)

var zeroBlock [32 << 10]byte

// EditableFile is a file that can be changed in place.
type EditableFile interface {
	io.ReaderAt
	io.WriterAt
}

// EraseVideoMetadata turns the metadata boxes of an MP4 or MOV video, which hold where it was recorded, into zeroed
// free boxes. No offset changes, so the sample tables stay valid. Any other content is left unchanged.
func EraseVideoMetadata(file EditableFile, size int64, mime string) error {
	if !slices.Contains(movieMimes, mime) {
		return nil
	}
	m := readMovie(io.NewSectionReader(file, 0, size))
	if m.videoTrack == nil || m.hasTextAt(majorBrandOffset, canonRawBrand) {
		return nil
	}
	for _, box := range m.metadataBoxes {
		if err := eraseBox(file, box); err != nil {
			return err
		}
	}
	return nil
}

// isMetadataBox matches udta, which holds ©xyz and 3GPP's loci, meta, which holds Apple's keys, and XMP.
func (m *movie) isMetadataBox(box *mp4.BoxInfo) bool {
	if box.Type != mp4.StrToBoxType("uuid") {
		return box.Type == mp4.BoxTypeUdta() || box.Type == mp4.BoxTypeMeta()
	}
	return m.hasTextAt(box.Offset+box.HeaderSize, xmpUUID)
}

func (m *movie) hasTextAt(offset uint64, expected string) bool {
	actual := make([]byte, len(expected))
	_, err := m.file.ReadAt(actual, int64(offset))
	return err == nil && string(actual) == expected
}

func eraseBox(file io.WriterAt, box *mp4.BoxInfo) error {
	if _, err := file.WriteAt([]byte("free"), int64(box.Offset+boxTypeOffset)); err != nil {
		return err
	}
	end := int64(box.Offset + box.Size)
	for offset := int64(box.Offset + box.HeaderSize); offset < end; offset += int64(len(zeroBlock)) {
		if _, err := file.WriteAt(zeroBlock[:min(end-offset, int64(len(zeroBlock)))], offset); err != nil {
			return err
		}
	}
	return nil
}
