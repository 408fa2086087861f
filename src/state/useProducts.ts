import { useEffect, useState } from 'react'
import { fetchProducts } from '../billing/storeRequests'
import type { Product } from '../model/billing'
import { useAppStore } from './storeContext'

/** `products` is null while loading, and empty when the store is unavailable. */
export function useProducts() {
  const { billing } = useAppStore().services
  const [products, setProducts] = useState<Product[] | null>(null)

  useEffect(() => {
    if (products === null) fetchProducts(billing).then(setProducts, () => setProducts([]))
  }, [billing, products])

  return { products, reloadProducts: () => setProducts(null) }
}
