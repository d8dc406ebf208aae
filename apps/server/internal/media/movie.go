package media

import (
	"fmt"
	"io"
	"time"

	"github.com/abema/go-mp4"

	"awning/internal/api"
)

const (
	// maxBoxCount bounds the time spent on a file of tiny boxes. A phone's recording has about 30 at the levels read.
	maxBoxCount = 1000
	// maxDecodedBoxBytes bounds the memory spent on a header box, which has about 100 bytes.
	maxDecodedBoxBytes = 4096
	// maxReportedDuration keeps a corrupt duration from overflowing time.Duration.
	maxReportedDuration = 1000 * time.Hour
)

// movie collects the headers of an MP4, M4A or MOV file.
type movie struct {
	file      *io.SectionReader
	boxCount  int
	timescale uint32
	// durationUnits is the longest of the movie and its tracks, in units of 1/timescale seconds.
	durationUnits uint64
	currentTrack  *mp4.Tkhd
	videoTrack    *mp4.Tkhd
	hasAudioTrack bool
	// hasHeader is whether a whole moov box was read.
	hasHeader bool
	// isFragmented means that the header does not hold the duration.
	isFragmented  bool
	metadataBoxes []*mp4.BoxInfo
}

// readMovie returns what precedes the first invalid box. That is not a failure, because some phones append a trailer
// that is not a box.
func readMovie(file *io.SectionReader) *movie {
	m := &movie{file: rewindFile(file)}
	_ = m.readBoxes(0, uint64(file.Size()), "")
	return m
}

// inspectMovie leaves info as a plain file when the duration cannot be read. The tracks decide the kind, because
// audio-only files often carry the brand of a video.
func inspectMovie(file *io.SectionReader, info *Info) {
	m := readMovie(file)
	if !m.hasHeader || m.isFragmented || m.timescale == 0 || m.durationUnits == 0 {
		return
	}
	switch {
	case m.videoTrack != nil:
		info.Kind = api.AttachmentKindVideo
		if info.Mime != "video/quicktime" {
			info.Mime = "video/mp4"
		}
		info.Width, info.Height = getUprightSize(m.videoTrack)
	case m.hasAudioTrack:
		info.Kind, info.Mime = api.AttachmentKindVoice, "audio/mp4"
	default:
		return
	}
	seconds := min(float64(m.durationUnits)/float64(m.timescale), maxReportedDuration.Seconds())
	info.Duration = time.Duration(seconds * float64(time.Second))
}

// readBoxes visits the boxes between offset and end. mp4.ReadBoxStructure is not used, because it decodes ftyp and
// keys boxes of any size before its handler can refuse them.
func (m *movie) readBoxes(offset, end uint64, parentPath string) error {
	for end-offset >= mp4.SmallHeaderSize {
		if m.boxCount++; m.boxCount > maxBoxCount {
			return fmt.Errorf("the file has more than %d boxes", maxBoxCount)
		}
		if _, err := m.file.Seek(int64(offset), io.SeekStart); err != nil {
			return err
		}
		box, err := mp4.ReadBoxInfo(m.file)
		if err != nil {
			return err
		}
		if box.Size < box.HeaderSize || box.Size > end-offset {
			return fmt.Errorf("the box at offset %d has the invalid size %d", offset, box.Size)
		}
		path := parentPath + "/" + string(box.Type[:])
		if err := m.readBox(box, path); err != nil {
			return err
		}
		if m.isMetadataBox(box) {
			m.metadataBoxes = append(m.metadataBoxes, box)
		}
		offset += box.Size
	}
	return nil
}

func (m *movie) readBox(box *mp4.BoxInfo, path string) (err error) {
	switch path {
	case "/moov":
		err = m.readBoxes(box.Offset+box.HeaderSize, box.Offset+box.Size, path)
		m.hasHeader = err == nil
	case "/moov/trak", "/moov/trak/mdia":
		err = m.readBoxes(box.Offset+box.HeaderSize, box.Offset+box.Size, path)
	case "/moov/mvex":
		m.isFragmented = true
	case "/moov/mvhd":
		var header mp4.Mvhd
		err = m.decodeBox(box, &header)
		m.timescale, m.durationUnits = header.Timescale, max(m.durationUnits, header.GetDuration())
	case "/moov/trak/tkhd":
		m.currentTrack = &mp4.Tkhd{}
		err = m.decodeBox(box, m.currentTrack)
		m.durationUnits = max(m.durationUnits, m.currentTrack.GetDuration())
	case "/moov/trak/mdia/hdlr":
		var handler mp4.Hdlr
		err = m.decodeBox(box, &handler)
		handlerType := string(handler.HandlerType[:])
		m.hasAudioTrack = m.hasAudioTrack || handlerType == "soun"
		if handlerType == "vide" && m.videoTrack == nil {
			m.videoTrack = m.currentTrack
		}
	}
	return err
}

func (m *movie) decodeBox(box *mp4.BoxInfo, target mp4.IBox) error {
	if box.Size > maxDecodedBoxBytes {
		return fmt.Errorf("the %s box has %d bytes, expected at most %d", box.Type, box.Size, maxDecodedBoxBytes)
	}
	payloadSize := box.Size - box.HeaderSize
	_, err := mp4.Unmarshal(io.NewSectionReader(m.file, int64(box.Offset+box.HeaderSize), int64(payloadSize)), payloadSize, target, mp4.Context{})
	return err
}

// getUprightSize applies the track's rotation: phones store a portrait video as landscape with a quarter turn.
func getUprightSize(track *mp4.Tkhd) (width, height *int) {
	storedWidth, storedHeight := int(track.GetWidthInt()), int(track.GetHeightInt())
	if storedWidth == 0 || storedHeight == 0 {
		return nil, nil
	}
	if isQuarterTurn := track.Matrix[0] == 0 && track.Matrix[1] != 0; isQuarterTurn {
		return &storedHeight, &storedWidth
	}
	return &storedWidth, &storedHeight
}
