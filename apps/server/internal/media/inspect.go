// Package media reads what an uploaded file is from its bytes.
package media

import (
	"context"
	"io"
	"slices"
	"time"

	"github.com/gabriel-vasile/mimetype"

	"awning/internal/api"
)

var (
	imageMimes = []string{"image/jpeg", "image/png", "image/gif", "image/webp"}
	movieMimes = []string{"video/mp4", "video/quicktime", "video/x-m4v", "video/3gpp", "audio/mp4", "audio/x-m4a"}
)

// Info describes a file. A file that cannot be shown inline has the kind file.
type Info struct {
	Kind      api.AttachmentKind
	Mime      string
	Width     *int
	Height    *int
	Duration  time.Duration
	Thumbnail []byte
}

// InspectAsFile detects only the MIME type of file.
func InspectAsFile(file *io.SectionReader) (Info, error) {
	mime, err := mimetype.DetectReader(rewindFile(file))
	return Info{Kind: api.AttachmentKindFile, Mime: mime.String()}, err
}

// Inspect detects the type of file, reads the dimensions and duration of media, and makes the thumbnail of an image.
func Inspect(ctx context.Context, file *io.SectionReader) (Info, error) {
	info, err := InspectAsFile(file)
	if err != nil {
		return Info{}, err
	}
	switch {
	case slices.Contains(imageMimes, info.Mime):
		err = inspectImage(ctx, file, &info)
	case slices.Contains(movieMimes, info.Mime):
		inspectMovie(file, &info)
	}
	return info, err
}

func rewindFile(file *io.SectionReader) *io.SectionReader {
	return io.NewSectionReader(file, 0, file.Size())
}
