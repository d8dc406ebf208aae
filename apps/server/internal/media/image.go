package media

import (
	"bytes"
	"context"
	"image"
	"image/color"
	"io"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
	"golang.org/x/sync/semaphore"

	"awning/internal/api"
)

const (
	maxDecodedPixels = 25_000_000
	thumbnailEdge    = 720
	thumbnailQuality = 72
)

// decodeSlots bounds memory: one decode of maxDecodedPixels takes up to 210 MiB.
var decodeSlots = semaphore.NewWeighted(2)

// inspectImage leaves info as a plain file when the image is corrupt or above maxDecodedPixels.
func inspectImage(ctx context.Context, file *io.SectionReader, info *Info) error {
	header, _, err := image.DecodeConfig(rewindFile(file))
	if err != nil || header.Width*header.Height > maxDecodedPixels {
		return nil
	}
	if err := decodeSlots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer decodeSlots.Release(1)
	upright, err := imaging.Decode(rewindFile(file), imaging.AutoOrientation(true))
	if err != nil || upright.Bounds().Empty() {
		return nil
	}

	// JPEG has no alpha channel, so transparent pixels get a white background instead of a black one.
	resized := imaging.Fit(upright, thumbnailEdge, thumbnailEdge, imaging.Linear)
	opaque := imaging.OverlayCenter(imaging.New(resized.Bounds().Dx(), resized.Bounds().Dy(), color.White), resized, 1)
	var thumbnail bytes.Buffer
	if err := imaging.Encode(&thumbnail, opaque, imaging.JPEG, imaging.JPEGQuality(thumbnailQuality)); err != nil {
		return err
	}
	info.Kind, info.Thumbnail = api.AttachmentKindImage, thumbnail.Bytes()
	info.Width, info.Height = new(upright.Bounds().Dx()), new(upright.Bounds().Dy())
	return nil
}
