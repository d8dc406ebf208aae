// Package illustration draws the shop pictures of the seed data.
package illustration

import (
	"image"
	"image/color"
	"math"

	"golang.org/x/image/vector"
)

// Scenes use a coordinate system of canvasWidth by canvasHeight units.
const (
	canvasWidth   = 400
	canvasHeight  = 300
	pixelsPerUnit = 2.5
)

// rgb is a color written as 0xRRGGBB.
type rgb uint32

type canvas struct {
	image *image.RGBA
}

func newCanvas() canvas {
	return canvas{image: image.NewRGBA(image.Rect(0, 0, canvasWidth*pixelsPerUnit, canvasHeight*pixelsPerUnit))}
}

// fillPolygon takes the vertices as x, y pairs.
func (c canvas) fillPolygon(fill rgb, coordinates ...float64) {
	var bounds image.Rectangle
	for index := 0; index < len(coordinates); index += 2 {
		x, y := int(coordinates[index]*pixelsPerUnit), int(coordinates[index+1]*pixelsPerUnit)
		bounds = bounds.Union(image.Rect(x, y, x+1, y+1))
	}
	bounds = bounds.Intersect(c.image.Bounds())
	rasterizer := vector.NewRasterizer(bounds.Dx(), bounds.Dy())
	addVertex := rasterizer.MoveTo
	for index := 0; index < len(coordinates); index += 2 {
		addVertex(float32(coordinates[index]*pixelsPerUnit)-float32(bounds.Min.X), float32(coordinates[index+1]*pixelsPerUnit)-float32(bounds.Min.Y))
		addVertex = rasterizer.LineTo
	}
	rasterizer.ClosePath()
	rasterizer.Draw(c.image, bounds, image.NewUniform(color.RGBA{R: uint8(fill >> 16), G: uint8(fill >> 8), B: uint8(fill), A: 0xFF}), image.Point{})
}

func (c canvas) fillRect(fill rgb, x, y, width, height float64) {
	c.fillPolygon(fill, x, y, x+width, y, x+width, y+height, x, y+height)
}

func (c canvas) fillCircle(fill rgb, centerX, centerY, radius float64) {
	var coordinates []float64
	for angle := 0.0; angle < 2*math.Pi; angle += math.Pi / 24 {
		coordinates = append(coordinates, centerX+radius*math.Cos(angle), centerY+radius*math.Sin(angle))
	}
	c.fillPolygon(fill, coordinates...)
}

func (c canvas) fillCapsule(fill rgb, x, y, width, height float64) {
	radius := height / 2
	c.fillRect(fill, x+radius, y, width-height, height)
	c.fillCircle(fill, x+radius, y+radius, radius)
	c.fillCircle(fill, x+width-radius, y+radius, radius)
}
