package form

import (
	"fmt"
	"slices"
	"strings"
)

// The ISO 4217 currencies whose minor unit is not a hundredth. Locale data differs between devices and releases,
// so the app holds the same lists.
var (
	zeroDigitCurrencies  = strings.Fields("BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF")
	threeDigitCurrencies = strings.Fields("BHD IQD JOD KWD LYD OMR TND")
)

// formatAmount writes a non-negative amount of minor units as a decimal number.
func formatAmount(amount int64, currency string) string {
	switch {
	case slices.Contains(zeroDigitCurrencies, currency):
		return fmt.Sprint(amount)
	case slices.Contains(threeDigitCurrencies, currency):
		return fmt.Sprintf("%d.%03d", amount/1000, amount%1000)
	default:
		return fmt.Sprintf("%d.%02d", amount/100, amount%100)
	}
}
