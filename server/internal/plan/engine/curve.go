package engine

// curve is a piecewise linear function, given by points in ascending order of x.
type curve []struct{ x, y float64 }

// interpolate returns the curve's value at x. Outside its points the curve is constant.
func (c curve) interpolate(x float64) float64 {
	if x <= c[0].x {
		return c[0].y
	}
	for index, right := range c[1:] {
		if left := c[index]; x <= right.x {
			return left.y + (right.y-left.y)*(x-left.x)/(right.x-left.x)
		}
	}
	return c[len(c)-1].y
}
