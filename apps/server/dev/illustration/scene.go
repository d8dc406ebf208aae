package illustration

import (
	"bytes"
	"image/jpeg"
)

// Scene is the subject of a picture.
type Scene string

// The scenes.
const (
	SceneWindow  Scene = "window"
	SceneShelves Scene = "shelves"
	SceneRail    Scene = "rail"
	SceneStall   Scene = "stall"
	SceneReceipt Scene = "receipt"
)

const (
	cream    rgb = 0xFFF9EE
	charcoal rgb = 0x26292B
	wood     rgb = 0xB08D62
	stone    rgb = 0x8E8B84
	linen    rgb = 0xCDBBA3
)

type palette struct {
	wall    rgb
	accents [3]rgb
}

var palettes = []palette{
	{0xEADCC6, [3]rgb{0xB9432F, 0x24423C, 0xDB9F3E}},
	{0xD3E1E8, [3]rgb{0x1F4E68, 0xE07A5F, 0xF0C987}},
	{0xE9D3D0, [3]rgb{0x7B2D3B, 0x3D405B, 0xC79A5B}},
	{0xDAE2CE, [3]rgb{0x416B48, 0xD9822B, 0x8C4A2F}},
	{0xDDD6EC, [3]rgb{0x4B3F82, 0x5BA8A0, 0xF08A8A}},
}

func (p palette) getAccent(index int) rgb { return p.accents[index%len(p.accents)] }

var sceneDrawers = map[Scene]func(canvas, palette, int){
	SceneWindow: drawWindow, SceneShelves: drawShelves, SceneRail: drawRail, SceneStall: drawStall, SceneReceipt: drawReceipt,
}

// RenderJPEG draws scene. variant selects its colors and arrangement.
func RenderJPEG(scene Scene, variant int) ([]byte, error) {
	c, colors := newCanvas(), palettes[variant%len(palettes)]
	c.fillRect(colors.wall, 0, 0, canvasWidth, canvasHeight)
	sceneDrawers[scene](c, colors, variant)
	var content bytes.Buffer
	err := jpeg.Encode(&content, c.image, &jpeg.Options{Quality: 88})
	return content.Bytes(), err
}

func drawAwning(c canvas, stripe rgb, x, y, stripeWidth float64) {
	for index := range 9 {
		fill, left := []rgb{stripe, cream}[index%2], x+float64(index)*stripeWidth
		c.fillRect(fill, left, y, stripeWidth, 40)
		c.fillCircle(fill, left+stripeWidth/2, y+40, stripeWidth/2)
	}
}

func drawWindow(c canvas, colors palette, variant int) {
	c.fillRect(stone, 0, 270, canvasWidth, 30)
	c.fillRect(charcoal, 34, 60, 332, 210)
	c.fillRect(0xF7F0E3, 39, 60, 322, 205)
	drawAwning(c, colors.getAccent(0), 20, 26, 40)
	for index := range 3 {
		x, outfit := 110+90*float64(index), colors.getAccent(index)
		c.fillRect(linen, x-26, 250, 52, 15)
		c.fillRect(linen, x-2, 130, 4, 120)
		c.fillCircle(linen, x, 120, 11)
		if (index+variant)%3 == 1 {
			c.fillPolygon(0x3A3A48, x-17, 194, x+17, 194, x+20, 250, x+4, 250, x, 212, x-4, 250, x-20, 250)
			c.fillPolygon(outfit, x-17, 136, x+17, 136, x+23, 196, x-23, 196)
		} else {
			c.fillPolygon(outfit, x-15, 136, x+15, 136, x+32, 222, x-32, 222)
		}
		c.fillPolygon(colors.getAccent(index+1), x-11, 133, x+11, 133, x+8, 170, x, 170, x+1, 145, x-8, 144)
	}
}

func drawShelves(c canvas, colors palette, variant int) {
	c.fillRect(0xF4F6F6, 0, 0, canvasWidth, canvasHeight)
	for row := range 3 {
		shelfY := 92 + 94*float64(row)
		c.fillRect(wood, 0, shelfY, canvasWidth, 8)
		for column := range 5 {
			for layer := range 3 + (row*2+column*column+variant)%3 {
				c.fillCapsule(colors.getAccent(row+column), 18+76*float64(column), shelfY-14*float64(layer+1), 60, 12.5)
			}
		}
	}
}

func drawRail(c canvas, colors palette, variant int) {
	c.fillRect(wood, 0, 268, canvasWidth, 32)
	c.fillRect(charcoal, 46, 58, 308, 5)
	for _, x := range []float64{46, 349} {
		c.fillRect(charcoal, x, 58, 5, 210)
		c.fillRect(charcoal, x-18, 265, 41, 5)
	}
	for index := range 7 {
		x, hemY, fill := 90+37*float64(index), 190+36*float64((index+variant)%3/2), colors.getAccent(index)
		if index == 3 {
			fill = cream
		}
		c.fillRect(charcoal, x-1, 62, 2, 16)
		c.fillPolygon(fill, x, 75, x+21, 86, x+28, hemY, x-28, hemY, x-21, 86)
	}
}

func drawStall(c canvas, colors palette, variant int) {
	c.fillRect(stone, 0, 262, canvasWidth, 38)
	c.fillRect(charcoal, 62, 70, 5, 196)
	c.fillRect(charcoal, 333, 70, 5, 196)
	c.fillPolygon(colors.getAccent(0), 90, 22, 310, 22, 353, 52, 47, 52)
	drawAwning(c, colors.getAccent(0), 47, 52, 34)
	c.fillRect(cream, 76, 206, 248, 58)
	c.fillRect(wood, 70, 198, 260, 9)
	for index := range 4 {
		x := 92 + 57*float64(index)
		c.fillPolygon(colors.getAccent(index+1), x, 207, x+45, 207, x+22, 238)
		for layer := range 2 + (index+variant)%3 {
			c.fillCapsule(colors.getAccent(index+variant), x, 185-13*float64(layer), 45, 12)
		}
	}
}

func drawReceipt(c canvas, _ palette, variant int) {
	c.fillRect(cream, 120, 20, 160, 250)
	for index := range 8 {
		x := 120 + 20*float64(index)
		c.fillPolygon(cream, x, 269, x+20, 269, x+10, 281)
	}
	c.fillCapsule(charcoal, 160, 42, 80, 10)
	for row := range 6 {
		y := 82 + 22*float64(row)
		c.fillCapsule(linen, 136, y, 46+12*float64((row*row+variant)%4), 6)
		c.fillCapsule(stone, 238, y, 26, 6)
	}
	c.fillRect(stone, 136, 218, 128, 1.5)
	c.fillCapsule(charcoal, 136, 234, 42, 9)
	c.fillCapsule(charcoal, 224, 234, 40, 9)
}
