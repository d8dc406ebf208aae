// Package media reads what an uploaded file is from its bytes.
package media

import (
	"context"
	"io"

	"github.com/gabriel-vasile/mimetype"

	"awning/internal/api"
)

// Info describes a file. A file that cannot be shown inline has the kind file.
type Info struct {
	Kind      api.AttachmentKind
	Mime      string
	Width     *int
	Height    *int
	Thumbnail []byte
}

// Inspect detects the type of file, and makes the thumbnail of an image.
func Inspect(ctx context.Context, file *io.SectionReader) (Info, error) {
	mime, err := mimetype.DetectReader(rewindFile(file))
	if err != nil {
		return Info{}, err
	}
	info := Info{Kind: api.AttachmentKindFile, Mime: mime.String()}
	if mimetype.EqualsAny(info.Mime, "image/jpeg", "image/png", "image/gif", "image/webp") {
		err = inspectImage(ctx, file, &info)
	}
	return info, err
}

func rewindFile(file *io.SectionReader) *io.SectionReader {
	return io.NewSectionReader(file, 0, file.Size())
}
